import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, type CSSProperties} from 'react';
import type {PdfViewProps} from '../../src/platform/componentProps';
import {readFile} from './fileClient';

async function renderPages(path: string): Promise<HTMLCanvasElement[]> {
  const {getDocument, GlobalWorkerOptions} = await import('pdfjs-dist');
  // One worker for the page's lifetime, since a new one could not load offline.
  GlobalWorkerOptions.workerPort ??= new Worker(workerUrl, {type: 'module'});
  const pdf = await getDocument({data: await (await readFile(path)).arrayBuffer()}).promise;

  return Promise.all(
    Array.from({length: pdf.numPages}, async (_, pageIndex) => {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({scale: 2});
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      canvas.style.width = '100%';
      await page.render({canvas, viewport}).promise;
      return canvas;
    }),
  );
}

export function PdfView({path, accessibilityLabel, backgroundColor, onError}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(path).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      error => handleError(error),
    );
  }, [path]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={{...containerStyle, backgroundColor}}
    />
  );
}

const containerStyle: CSSProperties = {
  // Positioned like a View, so that it is painted over the screen's gradient.
  position: 'relative',
  flex: 1,
  display: 'grid',
  alignContent: 'start',
  gap: 12,
  padding: 12,
  overflowY: 'auto',
};

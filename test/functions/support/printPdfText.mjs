// Reads a PDF from stdin and prints the text of each page as a JSON array. It runs in its own
// process because pdfjs-dist is an ES module, which Jest cannot load.
import {buffer} from 'node:stream/consumers';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdf = await getDocument({data: new Uint8Array(await buffer(process.stdin))}).promise;
const pageTexts = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const {items} = await page.getTextContent();
  pageTexts.push(
    items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
  );
}
console.log(JSON.stringify(pageTexts));

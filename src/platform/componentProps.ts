export type PdfViewProps = {
  /** A path that was written through `FileClient`. */
  path: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onError: (error: unknown) => void;
};

export type HtmlViewProps = {
  /** A complete, sanitised HTML document. The view runs no script and never navigates. */
  html: string;
  accessibilityLabel: string;
  onLinkPress: (url: string) => void;
};

/** Mounting the picker shows it: as a dialog on Android, inline on iOS. */
export type DatePickerProps = {
  /** `YYYY-MM-DD` */
  value: string;
  accessibilityLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  /** An inline picker calls this on every change, including a change of month or year. */
  onChange: (date: string) => void;
  /** Called when a dialog closes, with or without a selection. The parent then unmounts the picker. */
  onDismiss: () => void;
};

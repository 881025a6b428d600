export interface PickedPhoto {
  /** Displayable in an Image. */
  uri: string;
  /** JPEG bytes (a phone keeps a PNG or GIF in its format), at most 1024 px on the longer side. */
  base64: string;
}

/** Mounted while open. Values are wall-clock text, so the device's time zone cannot shift them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** A theme tone and one of its shades, such as `info.tint`. The tone `main` stands for the picture's own. */
export type Paint = `${string}.${string}`;

export const DRAWING_WIDTH = 358;

export interface DrawingShape {
  /** SVG path data. */
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  isDotted?: boolean;
}

/** `x` and `y` are the icon's center. */
export interface IconSlot {
  x: number;
  y: number;
  size: number;
  paint: Paint;
}

export interface LabelSlot {
  /** The center of `width`. */
  x: number;
  y: number;
  width: number;
  paint: Paint;
  /** The edge of the label that lies on `y`. Without it, the label is centered there. */
  anchor?: 'top' | 'bottom';
  /** The title's text style. Defaults to `label`. */
  variant?: 'caption' | 'quote';
  isLeftAligned?: boolean;
}

/** Wordless artwork, `DRAWING_WIDTH` units wide, that several lessons can share. */
export interface Drawing {
  height: number;
  shapes: DrawingShape[];
  iconSlots: IconSlot[];
  labelSlots: LabelSlot[];
}

export interface PictureLabel {
  /** Its part of an acronym. */
  letter?: string;
  title: string;
  detail?: string;
}

/** Fills a drawing's slots, in order. */
export interface Picture {
  drawingId: string;
  tone: string;
  /** The text alternative. */
  description: string;
  icons: string[];
  labels: PictureLabel[];
}

import type {ColorToken} from './theme';

/** Colours for text and icons. Class names are spelled out so that Tailwind finds them. */
export const TONES = {
  primary: {token: 'primary', className: 'text-primary'},
  secondary: {token: 'secondary', className: 'text-secondary'},
  onInverse: {token: 'on-inverse', className: 'text-on-inverse'},
  onAccent: {token: 'on-accent', className: 'text-on-accent'},
  white: {token: 'white', className: 'text-white'},
  lime: {token: 'lime-text', className: 'text-lime-text'},
  violet: {token: 'violet-text', className: 'text-violet-text'},
  success: {token: 'success-text', className: 'text-success-text'},
  warning: {token: 'warning-text', className: 'text-warning-text'},
  error: {token: 'error-text', className: 'text-error-text'},
} satisfies Record<string, {token: ColorToken; className: string}>;

export type Tone = keyof typeof TONES;

/** Tinted backgrounds, each with the tone that is legible on it. */
export const TINTS = {
  neutral: {className: 'bg-well', tone: 'secondary'},
  lime: {className: 'bg-lime-soft', tone: 'lime'},
  violet: {className: 'bg-violet-soft', tone: 'violet'},
  success: {className: 'bg-success-soft', tone: 'success'},
  warning: {className: 'bg-warning-soft', tone: 'warning'},
  error: {className: 'bg-error-soft', tone: 'error'},
} satisfies Record<string, {className: string; tone: Tone}>;

export type Tint = keyof typeof TINTS;

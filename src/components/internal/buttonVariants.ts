import type {Tone} from '../../constants/themeTones';

const BUTTON_VARIANTS = {
  filled: {className: 'bg-lime', tone: 'onAccent'},
  inverse: {className: 'bg-inverse', tone: 'onInverse'},
  tonal: {className: 'bg-primary/[0.08]', tone: 'primary'},
  outline: {className: 'border border-secondary', tone: 'primary'},
  subtle: {className: 'border border-primary/15', tone: 'primary'},
  text: {className: 'bg-transparent', tone: 'lime'},
  plain: {className: 'bg-transparent', tone: 'secondary'},
  danger: {className: 'bg-error-soft', tone: 'error'},
} satisfies Record<string, {className: string; tone: Tone}>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function getButtonStyle(
  variant: ButtonVariant,
  isDisabled?: boolean | null,
): (typeof BUTTON_VARIANTS)[ButtonVariant] {
  // Translucent lime turns muddy on the dark page.
  return BUTTON_VARIANTS[
    isDisabled && variant === 'filled' ? 'tonal' : variant
  ];
}

import type {ReactNode} from 'react';

export interface StepFrameProps {
  step: 'contact' | 'code';
  footer: ReactNode;
  children: ReactNode;
}

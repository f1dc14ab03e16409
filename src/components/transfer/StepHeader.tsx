import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../ui';

interface StepHeaderProps {
  title: string;
  onBack: () => void;
}

/** The header of a step within one route. The back button, gesture and key call `onBack` and stay on the route. */
export function StepHeader({ title, onBack }: StepHeaderProps): ReactElement {
  usePreventRemove(true, onBack);
  return <BackHeader title={title} />;
}

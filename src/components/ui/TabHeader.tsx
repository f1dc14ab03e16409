import type { ReactElement } from 'react';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import type { LabelledAction } from './types';

interface TabHeaderProps {
  title: string;
  addAction?: LabelledAction;
}

export function TabHeader({ title, addAction }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar
      title={title}
      titleVariant="title"
      right={addAction && <IconButton icon="add" color="primary" {...addAction} />}
    />
  );
}

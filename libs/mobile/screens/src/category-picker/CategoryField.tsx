import type { FC } from 'react';

export const CategoryField: FC<{
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  /** A name that no category has yet, offered as a first chip. */ proposal?: {
    name: string;
    isSelected: boolean;
    onSelect: () => void;
  };
}> = () => null;

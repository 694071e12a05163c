import type { CoordinateFormat } from '@pinfold/domain';
import { SegmentedControl, type Option } from '@pinfold/ui';
import type { ReactElement } from 'react';

const FORMAT_OPTIONS: Option<CoordinateFormat>[] = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'dms', label: 'Deg, min, sec' },
];

interface CoordinateFormatControlProps {
  format: CoordinateFormat;
  onChange: (format: CoordinateFormat) => void;
}

export function CoordinateFormatControl({
  format,
  onChange,
}: CoordinateFormatControlProps): ReactElement {
  return (
    <SegmentedControl
      label="Coordinate format"
      options={FORMAT_OPTIONS}
      selectedValue={format}
      onChange={onChange}
    />
  );
}

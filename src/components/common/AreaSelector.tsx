import type { Area } from '@/services/api/generated';
import { AREA_LABELS } from '@/utils/areas';

import { SegmentedControl } from './SegmentedControl';

interface AreaSelectorProps {
  areas: readonly Area[];
  value: Area;
  onChange: (area: Area) => void;
}

/** Renders nothing when there is only one area. */
export function AreaSelector({ areas, value, onChange }: AreaSelectorProps) {
  if (areas.length < 2) return null;
  const options = areas.map((area) => ({ value: area, label: AREA_LABELS[area] }));
  return <SegmentedControl label="Area" options={options} value={value} onChange={onChange} />;
}

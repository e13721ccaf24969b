import { SectionHeader, SegmentedControl } from '@/components/common';
import { useThemeStore, type ThemeMode } from '@/store/themeStore';

const THEME_OPTIONS: { value: ThemeMode; label: string }[] = [
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSection() {
  const { mode, setMode } = useThemeStore();

  return (
    <>
      <SectionHeader variant="overline" title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={mode}
        onChange={setMode}
      />
    </>
  );
}

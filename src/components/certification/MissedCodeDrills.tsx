import { useStartSession } from '@/hooks/practice/useStartSession';

import { MissedCodeList, type MissedCodeListProps } from './MissedCodeList';

export function MissedCodeDrills(props: Omit<MissedCodeListProps, 'onStartDrill'>) {
  const { startSession, overlays } = useStartSession();

  return (
    <>
      <MissedCodeList
        {...props}
        onStartDrill={(subtopic) => startSession({ kind: 'drill', subtopic })}
      />
      {overlays}
    </>
  );
}

import { ListGroup, ListRow } from '@/components/common';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useLastExportStore } from '@/store/lastExportStore';
import { showToast } from '@/store/toastStore';
import { formatTimeAgo } from '@/utils/dates';

function reportShareFailure() {
  showToast({ message: 'That file couldn’t be shared. Try again.', tone: 'danger' });
}

export function LastExportRow() {
  const { fileSharing } = usePlatformServices();
  const lastExport = useLastExportStore((state) => state.lastExport);
  if (!lastExport) return null;

  const { file, format, createdAt } = lastExport;
  return (
    <ListGroup>
      <ListRow
        icon="document-text-outline"
        title={`Share the last ${format.toUpperCase()} again`}
        subtitle={`Made ${formatTimeAgo(createdAt)} · Uses no export`}
        onPress={() => fileSharing.shareFile(file).catch(reportShareFailure)}
      />
    </ListGroup>
  );
}

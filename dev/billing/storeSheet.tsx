import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common';
import { BottomSheetPanel } from '@/components/common/BottomSheetPanel';
import { closeOverlay, upsertOverlay } from '@/store/overlayStore';

export interface StoreChoice<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTone'
> {
  result: Value;
}

/** Shows the pretend store's sheet over the app. Resolves to null when it is dismissed. */
export function showStoreSheet<Value>(
  title: string,
  choices: StoreChoice<Value>[],
): Promise<Value | null> {
  const id = randomUUID();

  return new Promise((resolve) => {
    function closeSheet(result: Value | null) {
      closeOverlay(id);
      resolve(result);
    }

    upsertOverlay({
      id,
      isOpen: true,
      onRequestClose: () => closeSheet(null),
      renderContent: (progress) => (
        <BottomSheetPanel
          overline="Pretend store · No real charge"
          title={title}
          progress={progress}
          onRequestClose={() => closeSheet(null)}
        >
          <View>
            {choices.map(({ result, ...rowProps }) => (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                showChevron={false}
                onPress={() => closeSheet(result)}
              />
            ))}
          </View>
        </BottomSheetPanel>
      ),
    });
  });
}

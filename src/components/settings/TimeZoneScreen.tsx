import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, ListGroupItem, OptionRow, Text, TextField } from '@/components/common';
import { Screen, screenStyles, StackHeader } from '@/components/layout';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import type { ScreenProps } from '@/navigation/routes';
import { timeZonesQuery } from '@/services/account/timeZoneService';
import { saveAccountChanges } from '@/services/accountService';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/styles';
import {
  describeTimeZone,
  getTimeZoneCity,
  isTimeZoneSupported,
  searchTimeZones,
} from '@/utils/account/timeZones';
import { getDeviceTimeZone } from '@/utils/dates';

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>) {
  const account = useAccount();
  const query = useQuery(timeZonesQuery);
  const [searchText, setSearchText] = useState('');
  const update = useMutation({
    mutationFn: (timezone: string) => saveAccountChanges({ timezone }),
    onError: useErrorHandler(),
  });

  const deviceTimeZone = getDeviceTimeZone();
  const selectedTimeZone = update.isPending ? update.variables : account.timezone;
  const options = searchTimeZones(query.data ?? [], searchText, [account.timezone, deviceTimeZone]);

  function selectTimeZone(timeZone: string) {
    if (isTimeZoneSupported(timeZone)) {
      update.mutate(timeZone, { onSuccess: () => navigation.goBack() });
    } else {
      showToast({
        message: 'This phone doesn’t know that zone. Pick a nearby city.',
        tone: 'danger',
      });
    }
  }

  return (
    <Screen scroll={false} header={<StackHeader title="Time zone" />}>
      <View style={styles.search}>
        <TextField
          label="Search time zones"
          hideLabel
          icon="search"
          placeholder="City, country or zone"
          hint="Your week and plan limits follow this zone."
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={options}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.gaplessContent}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={options.length}>
            <OptionRow
              role="radio"
              title={getTimeZoneCity(item.name)}
              subtitle={item.name === deviceTimeZone ? 'This phone’s zone' : describeTimeZone(item)}
              trailing={
                <Text variant="caption" tone="secondary">
                  UTC{item.utcOffset.replace('-', '−')}
                </Text>
              }
              selected={item.name === selectedTimeZone}
              disabled={update.isPending}
              onPress={() => selectTimeZone(item.name)}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="globe-outline"
              title="No zone matches"
              message="Try your country, or a zone name like Central or Pacific."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { FlashList } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/core/i18n/wording';
import { space, usePalette } from '@/core/theme';
import { Field, IconDisc, Page, Row, SectionTitle } from '@/shared/components';

import { usePickParams, type PickParams } from '../application/placeRoutes';
import { MAX_QUERY_LENGTH, useSearch } from '../application/useSearch';
import { CurrentLocationRow } from './CurrentLocationRow';
import { SearchStatusView } from './SearchStatusView';
import { SpotRow } from './SpotRow';
import { usePick, type OnPickTripEnd } from './usePick';
import { openPinFromPicker, usePickerItems, type PickerItem } from './usePickerItems';

type Props = { onPickTripEnd: OnPickTripEnd; onPickCurrentLocation(): void };

export function PickerScreen(props: Props) {
  const params = usePickParams();
  return params ? <Picker {...props} params={params} /> : <Redirect href="/" />;
}

function Picker({ params, onPickTripEnd, onPickCurrentLocation }: Props & { params: PickParams }) {
  const colors = usePalette();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);
  const items = usePickerItems(params, search);
  const { pick, dialog } = usePick(params, onPickTripEnd);
  // Nobody wants a trip to where they are.
  const here = usePick(params, (end, spot) => end === 'origin' && onPickTripEnd(end, spot));

  function renderItem({ item }: { item: PickerItem }) {
    if (item.type === 'heading') return <SectionTitle>{item.label}</SectionTitle>;
    if (item.type === 'currentLocation') {
      return (
        <CurrentLocationRow
          target={params.target}
          onFollow={onPickCurrentLocation}
          onPick={here.pick}
        />
      );
    }
    if (item.type === 'action') {
      return (
        <Row
          title={item.label}
          titleColor={colors.action}
          leading={<IconDisc icon={item.icon} />}
          onPress={item.onPress}
        />
      );
    }
    return (
      <SpotRow
        spot={item.spot}
        showsLastTrip={item.spot.kind === 'recent' && params.target === 'destination'}
        onPress={() => pick(item.spot)}
      />
    );
  }

  return (
    <Page kind="sheet" title={t(`picker.title.${params.target}`)}>
      <View style={styles.search}>
        <Field
          icon="search"
          role="searchbox"
          label={t('picker.search')}
          value={typed}
          onChangeText={setTyped}
          error={
            search.status === 'tooLong' ? t('common.tooLong', { max: MAX_QUERY_LENGTH }) : null
          }
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        ListFooterComponent={
          <SearchStatusView
            search={search}
            hasRows={items.length > 0}
            onDropPin={() => openPinFromPicker(params)}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }}
      />
      {dialog}
      {here.dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

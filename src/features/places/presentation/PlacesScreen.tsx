import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { Button, Dialog, IconButton, Page, StatusView } from '@/shared/components';

import { openPicker } from '../application/placeRoutes';
import { usePlaceList, usePlaces } from '../application/placesStore';
import { ofKind, savedInOrder } from '../domain/placeList';
import { PlaceCard } from './PlaceCard';
import { useDeleteAskingFirst } from './useDeleteAskingFirst';

export function PlacesScreen() {
  const { t } = useWording();
  const add = () => openPicker({ target: 'add' });
  const { askToDelete, dialog } = useDeleteAskingFirst();
  const places = usePlaceList();
  const saved = savedInOrder(places);
  const hasRecents = ofKind(places, 'recent').length > 0;

  return (
    <Page
      kind="tab"
      title={t('tabs.places')}
      action={
        saved.length > 0 && (
          <IconButton icon="add" variant="primary" label={t('common.add')} onPress={add} />
        )
      }
    >
      <FlashList
        data={saved}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => <PlaceCard place={item} onDelete={() => askToDelete(item)} />}
        ListEmptyComponent={
          <StatusView
            icon="bookmark-outline"
            title={t('places.empty')}
            help={t('places.emptyHelp')}
            nextStep={{ label: t('common.add'), onPress: add }}
          />
        }
        ListFooterComponent={hasRecents ? <ClearRecents /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {dialog}
    </Page>
  );
}

function ClearRecents() {
  const { t } = useWording();
  const clearRecents = usePlaces((places) => places.clearRecents);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button variant="link" label={t('places.clearRecents')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('places.clearTitle')}
          help={t('places.clearHelp')}
          confirmLabel={t('places.clear')}
          onConfirm={clearRecents}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

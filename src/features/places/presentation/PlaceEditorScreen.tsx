import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { AppText, Button, Card, Field, IconDisc, Page, Row } from '@/shared/components';

import { openPicker, useEditorParams } from '../application/placeRoutes';
import { usePlaceList } from '../application/placesStore';
import { spotLabel } from '../application/spotLabel';
import { usePlaceForm } from '../application/usePlaceForm';
import { isSavedKind, type Spot } from '../domain/spot';
import { KindTiles } from './KindTiles';
import { useDeleteAskingFirst } from './useDeleteAskingFirst';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaveAskingFirst } from './useSaveAskingFirst';

export function PlaceEditorScreen() {
  const { id, spot } = useEditorParams();
  const places = usePlaceList();
  // Held from the first render, since the place can be moved or deleted while the editor is up.
  const [original] = useState(() => places.find((place) => place.id === id) ?? spot);
  if (!original) return <Redirect href="/places" />;
  return <PlaceEditor original={original} location={spot ?? original} />;
}

function PlaceEditor({ original, location }: { original: Spot; location: Spot }) {
  const { t } = useWording();
  const { form, change, errors, isChanged, submit } = usePlaceForm(original, location);
  const guard = useLeaveGuard(isChanged);
  const saving = useSaveAskingFirst(guard.leave);
  const deleting = useDeleteAskingFirst(guard.leave);
  const isStored = isSavedKind(original.kind);

  return (
    <Page kind="pushed" title={t(isStored ? 'editor.title' : 'picker.title.add')}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <View role="radiogroup" style={styles.kinds}>
          <AppText variant="small" bold>
            {t('editor.kind')}
          </AppText>
          <KindTiles
            chosen={form.kind}
            labelOf={(kind) => t(`kind.${kind}`)}
            onPress={(kind) => change({ kind })}
          />
        </View>
        {form.kind === 'favourite' && (
          <Field
            label={t('editor.name')}
            value={form.name}
            placeholder={location.name ? undefined : t('pin.unnamed')}
            onChangeText={(name) => change({ name })}
            error={errors.name}
            returnKeyType="done"
          />
        )}
        <Field
          label={t('editor.emoji')}
          value={form.icon}
          onChangeText={(icon) => change({ icon })}
          error={errors.icon}
          autoCorrect={false}
          returnKeyType="done"
        />
        <Card>
          <Row
            title={t('picker.title.move')}
            detail={location.address || spotLabel(location, t)}
            leading={<IconDisc icon="location" />}
            endIcon="chevron-forward"
            onPress={() => openPicker({ target: 'move', lat: location.lat, lon: location.lon })}
          />
        </Card>
        <Button label={t('common.save')} onPress={() => submit(saving.save)} />
        {isStored && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => deleting.askToDelete(original)}
          />
        )}
      </ScrollView>
      {deleting.dialog}
      {saving.dialog}
      {guard.dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg },
  kinds: { gap: space.sm },
});

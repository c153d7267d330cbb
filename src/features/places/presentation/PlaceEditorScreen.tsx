import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWording } from '@/core/i18n/wording';
import { space } from '@/core/theme';
import { AppText, Button, Card, Dialog, Field, IconDisc, Page, Row } from '@/shared/components';

import { usePlaces, usePlaceScreens } from '../application/hooks';
import { spotLabel } from '../application/spotLabel';
import { usePlaceForm } from '../application/usePlaceForm';
import { isSavedKind, type Spot } from '../domain/spot';
import { KindTiles } from './KindTiles';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaveAskingFirst } from './useSaveAskingFirst';

export function PlaceEditorScreen() {
  const spot = useStore(usePlaces().errand, (errand) => errand.editing);
  return spot ? <PlaceEditor original={spot} /> : <Redirect href="/places" />;
}

function PlaceEditor({ original }: { original: Spot }) {
  const { t } = useWording();
  const { remove } = usePlaces();
  const { pick } = usePlaceScreens();
  const { form, change, moveTo, errors, isChanged, submit } = usePlaceForm(original);
  const guard = useLeaveGuard(isChanged);
  const saving = useSaveAskingFirst(guard.leave);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const isStored = isSavedKind(original.kind);

  function deletePlace() {
    remove(original);
    guard.leave();
  }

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
            detail={form.location.address || form.location.name}
            leading={<IconDisc icon="location" />}
            endIcon="chevron-forward"
            onPress={() => pick({ purpose: 'move', onPick: moveTo })}
          />
        </Card>
        <Button label={t('common.save')} onPress={() => submit(saving.save)} />
        {isStored && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsAskingToDelete(true)}
          />
        )}
      </ScrollView>
      {isAskingToDelete && (
        <Dialog
          title={t('places.deleteTitle')}
          help={spotLabel(original, t)}
          confirmLabel={t('common.delete')}
          onConfirm={deletePlace}
          onClose={() => setIsAskingToDelete(false)}
        />
      )}
      {saving.question}
      {guard.question}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg },
  kinds: { gap: space.sm },
});

import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useWording } from '@/core/i18n/wording';
import { useServices } from '@/core/services';
import { tidyText } from '@/core/text';

import { isValidIcon, MAX_NAME_LENGTH, nameProblem } from '../domain/name';
import { isHomeOrWork, isSavedKind, type SavedKind, type Spot } from '../domain/spot';

/** A null name is the map's, which follows the location. */
type Form = { kind: SavedKind; name: string | null; icon: string };

function formOf(spot: Spot): Form {
  const kind = isSavedKind(spot.kind) ? spot.kind : 'favourite';
  const name =
    (spot.hasMapName ?? (isHomeOrWork(kind) || spot.address.split(',')[0] === spot.name))
      ? null
      : spot.name;
  return { kind, name, icon: spot.icon ?? '' };
}

export function usePlaceForm(original: Spot, location: Spot) {
  const { t } = useWording();
  const { system } = useServices();
  const [form, setForm] = useState(() => formOf(original));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  // Home and Work have no name field: they keep the map's name for the location, unseen.
  const typedName = form.kind === 'favourite' ? form.name : null;
  const name = typedName ?? location.name;
  const problem = typedName === null ? null : nameProblem(typedName);
  const nameMessages = {
    blank: t('editor.nameBlank'),
    tooLong: t('common.tooLong', { max: MAX_NAME_LENGTH }),
  };
  const errors = {
    name: problem && nameMessages[problem],
    icon: isValidIcon(form.icon) ? null : t('editor.emojiInvalid'),
  };

  function submit(save: (spot: Spot, kind: SavedKind) => void) {
    setWasSubmitted(true);
    const error = errors.name ?? errors.icon;
    if (error) return system.announce(error);
    const icon = tidyText(form.icon) || null;
    save(
      { ...location, id: original.id, name: tidyText(name), icon, hasMapName: typedName === null },
      form.kind,
    );
  }

  const change = (changes: Partial<Form>) => setForm((current) => ({ ...current, ...changes }));

  return {
    form: { ...form, name },
    errors: wasSubmitted ? errors : { name: null, icon: null },
    isChanged: !shallow(form, formOf(original)) || !shallow(location, original),
    change,
    submit,
  };
}

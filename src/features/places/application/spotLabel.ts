import type { TFunction } from 'i18next';

import { isHomeOrWork, type Spot } from '../domain/spot';

/** Home and Work go by their translated label everywhere, never by address. */
export function spotLabel({ kind, name }: Pick<Spot, 'kind' | 'name'>, t: TFunction): string {
  return isHomeOrWork(kind) ? t(`kind.${kind}`) : name || t('pin.unnamed');
}

export function spotDetail({ kind, name, address }: Spot): string {
  return isHomeOrWork(kind) || address === name ? '' : address;
}

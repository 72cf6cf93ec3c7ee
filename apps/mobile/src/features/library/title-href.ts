import { getSourceId, getTitleType, type TitleKey } from '@tracker/core/catalogue';

export function getTitleHref(titleKey: TitleKey): string {
  return `/title/${getTitleType(titleKey)}/${getSourceId(titleKey)}`;
}

export function getEpisodesHref(titleKey: TitleKey): string {
  return `${getTitleHref(titleKey)}/episodes`;
}

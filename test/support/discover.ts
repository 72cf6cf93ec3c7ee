import { randomUUID } from 'node:crypto';
import { getOffersRoute, type TitleKey } from '@tracker/core/catalogue';
import { addToLibrary, setRating, type TitleAction } from '@tracker/core/library';
import { saveList, setListPosition } from '@tracker/core/lists';
import { cacheTitles } from './friends.ts';
import { editMember, editTitles } from './library.ts';
import type { TestMember } from './members.ts';

export async function applyToTitles(
  member: TestMember,
  titleKeys: TitleKey[],
  action: TitleAction,
) {
  await cacheTitles(member, titleKeys);
  await editTitles(
    member,
    titleKeys.map((titleKey) => [titleKey, action]),
  );
}

export function addToWatchlist(member: TestMember, titleKeys: TitleKey[]) {
  return applyToTitles(member, titleKeys, addToLibrary);
}

export function rateTitles(member: TestMember, titleKeys: TitleKey[], rating: number) {
  return applyToTitles(member, titleKeys, (context) => setRating(context, rating));
}

/** The roulette waits only briefly for offers that are not cached. */
export async function cacheFilmOffers({ api }: TestMember, filmKeys: TitleKey[]) {
  for (const id of filmKeys) {
    await api.callRoute(getOffersRoute, { params: { type: 'film', id }, query: {} });
  }
}

/** Resolves to the list's id. */
export async function createList(member: TestMember, name: string, titleKeys: TitleKey[]) {
  const listId = randomUUID();
  await editMember(member, (context) => saveList(context, listId, { name, is_shared: false }));
  await applyToTitles(member, titleKeys, (context) => setListPosition(context, listId, 1));
  return listId;
}

import { createEntryPatch, createTitlePatch, setComment, setRating } from '@tracker/core/library';
import { getMemberLists, saveList } from '@tracker/core/lists';
import { v4 as createUuid } from 'uuid';
import { expect } from 'vitest';
import { pullLibrary } from '../../../support/library.ts';
import { OFFLINE } from '../../../support/sync-device.ts';
import { BOOK, FILM } from './fixtures.ts';
import { test } from './two-devices.ts';

test('a rating on one device and a comment on another both survive', async ({
  phone,
  tablet,
  syncBothDevices,
}) => {
  phone.editTitle(FILM, (context) => setRating(context, 8));
  tablet.editTitle(FILM, (context) => setComment(context, { text: 'Good', is_spoiler: false }));
  await syncBothDevices();
  for (const device of [phone, tablet]) {
    expect(device.getState().records.get(FILM.id)).toMatchObject({
      rating: { value: 8 },
      comment: { value: { text: 'Good' } },
    });
  }
});

test('an offline rename does not share a list that another device made private', async ({
  member,
  phone,
  tablet,
  syncBothDevices,
}) => {
  const id = createUuid();
  const list = { name: 'Noir', is_shared: true };
  phone.editMember((context) => saveList(context, id, list));
  await syncBothDevices();

  tablet.network = OFFLINE;
  phone.editMember((context) => saveList(context, id, { ...list, is_shared: false }, list));
  await phone.reconnect();
  tablet.editMember((context) => saveList(context, id, { ...list, name: 'Neo-noir' }, list));
  await syncBothDevices();

  for (const { memberRecord } of [phone.getState(), tablet.getState(), await pullLibrary(member)]) {
    expect(getMemberLists(memberRecord)).toEqual([{ id, name: 'Neo-noir', is_shared: false }]);
  }
});

test('two offline devices that add to one list both keep their title', async ({
  phone,
  tablet,
  syncBothDevices,
}) => {
  const listId = createUuid();
  const addToList: TitleAction = (context) =>
    createTitlePatch(context, { list_positions: { [listId]: { value: 1, stamp: context.stamp } } });
  phone.editTitle(FILM, addToList);
  tablet.editTitle(BOOK, addToList);
  await syncBothDevices();
  const records = [...phone.getState().records.values()];
  expect(records.map((record) => record.list_positions?.[listId]?.value)).toEqual([1, 1]);
});

test('two offline devices that each log a viewing both keep it', async ({
  phone,
  tablet,
  syncBothDevices,
}) => {
  const value = { viewed_on: '2024-01-01', rating: null, note: null };
  const logViewing: TitleAction = (context) =>
    createEntryPatch(context, { viewings: { [createUuid()]: { value, stamp: context.stamp } } });
  phone.editTitle(FILM, logViewing);
  tablet.editTitle(FILM, logViewing);
  await syncBothDevices();
  expect(Object.keys(phone.getState().records.get(FILM.id)?.viewings ?? {})).toHaveLength(2);
});

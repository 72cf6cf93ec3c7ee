// Mocks the native module, so it must precede the other imports of Gesture Handler.
import 'react-native-gesture-handler/jestSetup';
import { beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { addToLibrary } from '@tracker/core/library';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchAppAsMember } from './support/app.tsx';
import { startBackend } from './support/backend.ts';
import { FILM } from './support/fixtures.ts';

const ROW_NAME = /^Dune, Film/;

async function dragRow(translationX: number, velocityX = 0, endState: State = State.END) {
  await act(async () => {
    fireGestureHandler<PanGesture>(getByGestureTestId('swipe-row'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX },
    ]);
  });
  await advanceTime(1_000);
}

beforeEach(async () => {
  startBackend().editTitle(FILM, addToLibrary);
  launchAppAsMember('/library');
  await screen.findByRole('link', { name: ROW_NAME });
});

test('a long drag to the left removes the entry', async () => {
  await dragRow(-100);

  expect(screen.queryByRole('link', { name: ROW_NAME })).toBeNull();
});

test('a short flick to the left removes the entry', async () => {
  await dragRow(-40, -1_500);

  expect(screen.queryByRole('link', { name: ROW_NAME })).toBeNull();
});

test('a short drag keeps the entry', async () => {
  await dragRow(-40);

  expect(screen.getByRole('link', { name: ROW_NAME })).toBeVisible();
});

test('a drag that the system cancels keeps the entry', async () => {
  await dragRow(-100, 0, State.CANCELLED);

  expect(screen.getByRole('link', { name: ROW_NAME })).toBeVisible();
});

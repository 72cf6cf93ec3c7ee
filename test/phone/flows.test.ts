import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { saveViewing } from '@tracker/core/diary';
import { addToLibrary, setComment } from '@tracker/core/library';
import { addToList, saveList } from '@tracker/core/lists';
import { listHeldTitlesRoute } from '@tracker/core/media-servers';
import { router } from 'expo-router';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import Toast from 'react-native-toast-message';
import {
  advanceTime,
  enterText,
  getModal,
  launchApp,
  launchAppAsMember,
  pressControl,
  signIn,
} from './support/app.tsx';
import { startBackend } from './support/backend.ts';
import { BOOK, createTestUuid, EMAIL, FILM, FRIEND, LIST_ID, SERIES } from './support/fixtures.ts';
import { addHandlers, handleRoute, network } from './support/network.ts';
import { listViewProblems } from './support/view-problems.ts';

const FILM_URL = '/title/film/438631';
const IS_IOS = Platform.OS === 'ios';

let backend: ReturnType<typeof startBackend>;

beforeEach(() => {
  backend = startBackend();
});

async function tapRating(rating: number) {
  // Screen readers get one slider in place of the half stars.
  await userEvent.press(await screen.findByTestId(`rating-${rating}`, { hidden: true }));
}

describe('the main path', () => {
  test('a new member signs in, sets up a profile and arrives on Home', async () => {
    startBackend(null);
    launchApp();

    await signIn();
    await enterText('Handle', 'new_member');
    await enterText('Display name', 'New Member');
    await pressControl('button', 'Save profile');

    expect(await screen.findByText("Search for something you've seen")).toBeVisible();
  });

  test('a film is found and rated, and the rating reaches the backend', async () => {
    launchAppAsMember();

    await pressControl('tab', 'Search');
    await enterText('Search titles', 'dune');
    await pressControl('link', /^Dune, Film, 2021/);
    await tapRating(8);

    await waitFor(() => expect(backend.getRecord(FILM.id)?.rating?.value).toBe(8));
    expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked();
  });

  test('a ticked episode advances the series and reaches the backend', async () => {
    launchAppAsMember('/title/series/85720');

    await pressControl('button', 'Episodes');
    await pressControl('checkbox', /^S1E1/);

    expect(screen.getByText('Next: S1E2')).toBeVisible();
    await waitFor(() =>
      expect(Object.values(backend.getRecord(SERIES.id)?.marks ?? {})).toMatchObject([
        { value: '2026-06-15' },
      ]),
    );
  });

  test('a rating made offline is sent after a restart', async () => {
    launchAppAsMember(FILM_URL);
    await screen.findByText('The synopsis of Dune.');
    network.isConnected = false;
    await tapRating(7);
    await screen.findByText('Offline · 1 unsent edit');
    await cleanupAsync();

    network.isConnected = true;
    launchApp();

    await waitFor(() => expect(backend.getRecord(FILM.id)?.rating?.value).toBe(7));
  });

  test('a server badge appears once the backend has confirmed its match', async () => {
    backend.editTitle(FILM, addToLibrary);
    const pendingReplies = [{ title_keys: [], has_pending_matches: true }];
    const finalReply = { title_keys: [FILM.id], has_pending_matches: false };
    addHandlers(handleRoute(listHeldTitlesRoute, () => pendingReplies.pop() ?? finalReply));

    launchAppAsMember('/library');

    expect(await screen.findByRole('link', { name: /^Dune.*on my servers/ })).toBeVisible();
  });

  test('the roulette reveals its pick when the reel stops', async () => {
    launchAppAsMember('/roulette');
    await screen.findByText(/in the draw/);

    await pressControl('button', 'Spin');

    await screen.findByText('And tonight it is…');
    expect(await screen.findByText('From your watchlist')).toBeVisible();
  });
});

describe('a link that is opened while signed out', () => {
  const invitePath = `/member/${FRIEND.handle}`;

  async function receiveLink() {
    act(() => router.navigate(invitePath));
    await advanceTime(1_000);
  }

  test('is followed after sign-in when it launched the app', async () => {
    const app = launchApp(invitePath);

    await signIn();

    await waitFor(() => expect(app.getPathname()).toBe(invitePath));
  });

  test('is followed after sign-in when it arrived on Welcome', async () => {
    const app = launchApp();
    await screen.findByRole('button', { name: 'Sign in with e-mail' });

    await receiveLink();
    await signIn();

    await waitFor(() => expect(app.getPathname()).toBe(invitePath));
  });

  test('leaves one sign-in form, with its typed address', async () => {
    launchApp();
    await pressControl('button', 'Sign in with e-mail');
    await enterText('E-mail address', EMAIL);

    await receiveLink();

    const fields = screen.getAllByLabelText('E-mail address', { hidden: true });
    expect(fields.map(({ props }) => props.value)).toEqual([EMAIL]);
  });
});

describe('screen readers', () => {
  test('the adjust gesture changes the rating', async () => {
    launchAppAsMember(FILM_URL);

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '1 out of 10' });
  });

  test("a field's error is announced", async () => {
    launchApp();

    await signIn('000000');

    await screen.findByText('Wrong code');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong code');
  });
});

describe('modals', () => {
  /** Only iOS reports the end of a dismissal. */
  async function finishDismissal(label: string) {
    if (IS_IOS) await act(async () => getModal(label)?.props.onDismiss());
  }

  test("the system's close request cancels the sign-in sheet", async () => {
    launchApp();
    await pressControl('button', 'Sign in with e-mail');

    await act(async () => getModal('Sign in')?.props.onRequestClose());

    expect(screen.queryByLabelText('E-mail address')).not.toBeOnTheScreen();
  });

  test('a menu opens a dialog, on iOS only after its own dismissal', async () => {
    backend.editTitle(FILM, (context) => setComment(context, { text: '🎬', is_spoiler: false }));
    launchAppAsMember('/library');
    await pressControl('button', 'Options for Dune');

    await pressControl('button', 'Remove from library');
    expect(screen.queryAllByText('Remove Dune?').length).toBe(IS_IOS ? 0 : 1);
    await finishDismissal('Dune');

    expect(screen.getByText('Remove Dune?')).toBeVisible();
  });

  test('a dialog closes the sheet below it, on iOS only after its own dismissal', async () => {
    const viewing = { viewed_on: '2026-06-01', rating: null, note: 'At the cinema' };
    backend.editTitle(FILM, (context) => saveViewing(context, createTestUuid(20), viewing));
    launchAppAsMember('/diary');
    await pressControl('button', /^Edit Dune/);
    await pressControl('button', 'Delete entry');
    expect(listViewProblems()).toEqual([]);

    await pressControl('button', 'Delete');
    expect(screen.queryAllByText('Save entry').length).toBe(IS_IOS ? 1 : 0);
    await finishDismissal('Delete this diary entry?');

    expect(screen.queryByText('Save entry')).not.toBeOnTheScreen();
  });
});

if (IS_IOS) {
  test('a form scrolls to its focused field when the keyboard shrinks it', async () => {
    launchAppAsMember('/settings/servers/new');
    await screen.findByLabelText('Token');
    const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    form.props.innerViewRef.current = {};
    fireEvent(form, 'layout', { nativeEvent: { layout: { height: 700 } } });
    const field = { measureLayout: (_content, onMeasure) => onMeasure(0, 500, 300, 52) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);

    fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });

    const [{ y: offset }] = form.instance.scrollTo.mock.lastCall;
    expect(offset).toBeLessThan(500);
    expect(offset + 300).toBeGreaterThan(552);
  });
} else {
  test('a toast is placed above the keyboard', async () => {
    launchAppAsMember('/search');
    await screen.findByText('Popular now');

    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
  });

  test("a sheet's first field is focused only after the sheet has opened", async () => {
    launchApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in with e-mail' }));
    const { props, instance } = screen.UNSAFE_getByType(TextInput);
    expect(props.autoFocus).toBe(false);

    await advanceTime(1_000);

    expect(instance.focus).toHaveBeenCalledTimes(1);
  });

  test('the back button ends reordering and stays on the list', async () => {
    const list = { name: 'Rainy days', is_shared: false };
    backend.editTitle(FILM, (context) => saveList(context, LIST_ID, list));
    for (const title of [FILM, BOOK]) {
      backend.editTitle(title, addToLibrary, (context) => addToList(context, LIST_ID, []));
    }
    launchAppAsMember(`/lists/${LIST_ID}`);
    await pressControl('button', 'Reorder');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Reorder' })).toBeVisible();
  });
}

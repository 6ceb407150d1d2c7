import { beforeAll, describe, expect, it } from '@jest/globals';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { AppState, Dimensions, StyleSheet } from 'react-native';
import { createMemoryApi } from '../../dev/memoryApi';
import { emitNativeEvent, launchAsPupil, pressButton, restartApp, user } from './support/app';

const PRINT_SCRIPT = join(__dirname, 'support/printCourseSheet.ts');
const LESSON_FILE = join(__dirname, '../../content/4e/mathematiques/pythagore.md');

describe('Lesson with a compiled course sheet', () => {
  const FORMULA_LABEL = 'BC² = AB² + AC²';
  const FIGURE_LABEL = /^Triangle ABC rectangle en A/;
  let courseSheet;

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--import', 'tsx', PRINT_SCRIPT, LESSON_FILE]);
    courseSheet = JSON.parse(output.toString());
  });

  async function openCourseSheet() {
    const api = createMemoryApi();
    api.setCourseSheet('carres', courseSheet);
    await launchAsPupil({ api, url: 'pupitre://lecon/carres' });
    await screen.findByText('Me tester avec le quiz');
  }

  const getFormula = () => screen.getAllByLabelText(FORMULA_LABEL)[0];

  it('draws a formula with one native SVG path for each glyph', async () => {
    await openCourseSheet();
    expect(getFormula().findAllByType('RNSVGPath')).toHaveLength(FORMULA_LABEL.replaceAll(' ', '').length);
  });

  it('gives screen readers a sentence with inline formulas as one label', async () => {
    await openCourseSheet();
    expect(screen.getByLabelText(/Ainsi √49 = 7, car 7² = 49\./)).toHaveProp('accessible', true);
  });

  it('resizes formulas when the system font scale changes', async () => {
    await openCourseSheet();
    const getHeight = () => StyleSheet.flatten(getFormula().props.style).height;
    const initialHeight = getHeight();
    await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
    expect(getHeight()).toBeCloseTo(2 * initialHeight);
  });

  it('sets every label of a figure in a bundled font', async () => {
    await openCourseSheet();
    const labels = screen.getByLabelText(FIGURE_LABEL).findAllByType('RNSVGText');
    expect(labels).not.toHaveLength(0);
    for (const { props } of labels) expect(props.font.fontFamily).toMatch(/^Inter-(Regular|SemiBold)$/);
  });

  it('opens a figure in a viewer that draws it', async () => {
    await openCourseSheet();
    await user.press(screen.getByLabelText(FIGURE_LABEL));
    const viewer = screen.getAllByLabelText(FIGURE_LABEL).find(({ type }) => type === 'Modal');
    expect(within(viewer).getByLabelText('Zoomer')).toBeOnTheScreen();
    expect(viewer.findAllByProps({ content: 'hypoténuse' })).not.toHaveLength(0);
  });
});

describe('Lesson', () => {
  const url = 'pupitre://lecon/carres';

  it('opens the paywall when a free pupil selects the revision sheet', async () => {
    await launchAsPupil({ url });
    await pressButton('Révision, réservé à Premium');
    expect(await screen.findByText('Pupitre Premium')).toBeOnTheScreen();
  });

  it('refers a premium pupil to the website for the PDF of the revision sheet', async () => {
    await launchAsPupil({ url, isPremium: true });
    await pressButton('Révision');
    expect(await screen.findByText(/télécharger cette fiche depuis un ordinateur/)).toBeOnTheScreen();
  });

  it('sends a mistake report', async () => {
    const { api } = await launchAsPupil({ url });
    await pressButton('Signaler une erreur');
    await user.paste(screen.getByLabelText('Qu’est-ce qui ne va pas ?'), 'Il manque un mot.');
    await pressButton('Envoyer');
    await waitFor(() =>
      expect([...api.family().reports.values()]).toMatchObject([
        { lessonId: 'carres', message: 'Il manque un mot.' },
      ]),
    );
  });
});

describe('Video tab', () => {
  const url = 'pupitre://lecon/carres/video';

  async function loadPlayer() {
    const { player } = (await screen.findByTestId('video-view')).props;
    await act(async () => player.emit('statusChange', { status: 'readyToPlay' }));
    return player;
  }

  it('shows a free pupil the preview and no player', async () => {
    await launchAsPupil({ url });
    expect(await screen.findByRole('button', { name: 'Débloquer la vidéo' })).toBeOnTheScreen();
    expect(screen.queryByTestId('video-view')).toBeNull();
  });

  it('starts playing with captions once the player is ready', async () => {
    await launchAsPupil({ url, isPremium: true });
    const player = await loadPlayer();
    expect(player.playing).toBe(true);
    expect(screen.getByTestId('caption')).toHaveTextContent('Les carrés');
  });

  it('keeps the same player running in full screen', async () => {
    await launchAsPupil({ url, isPremium: true });
    const player = await loadPlayer();
    await pressButton('Plein écran');
    await screen.findByLabelText('Quitter le plein écran');
    expect(screen.getByTestId('video-view').props.player).toBe(player);
    expect(player.playing).toBe(true);
  });

  it('pauses when the app goes to the background', async () => {
    await launchAsPupil({ url, isPremium: true });
    const player = await loadPlayer();
    await emitNativeEvent(AppState, 'change', 'background');
    expect(player.playing).toBe(false);
  });

  it('resumes at the saved position after a restart', async () => {
    const { api } = await launchAsPupil({ url, isPremium: true });
    const player = await loadPlayer();
    player.currentTime = 120;
    await pressButton('Pause');
    await restartApp({ api, url });
    expect((await loadPlayer()).currentTime).toBe(120);
  });
});

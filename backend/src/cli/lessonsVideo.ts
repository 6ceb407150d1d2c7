// `lessons video`: renders a lesson's video straight from its file, with no database.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { compileLesson, readOutline, skim } from '@pupitre/authoring';
import { renderVideo } from '@pupitre/authoring/video';
import { Command } from 'commander';
import { loadEnvironment } from '../config/environment';
import { readVoiceCommand } from '../config/settings';
import { requireVideoTools } from '../config/videoTools';
import { SetupError } from '../errors/SetupError';
import { contentDir, tellProblems, typedPath } from './lessonsTerminal';

const PERCENT_STEP = 10;

async function locate(id: string): Promise<{ file: string; subtitle: string }> {
  const { subjects, courses } = (await readOutline(contentDir())).outline;
  for (const { grade, subjectId, chapters } of courses) {
    const found = chapters
      .flatMap(({ lessons }) => lessons)
      .find(({ file, sourceHash }) => sourceHash && (file === typedPath(id) || skim(file).id === id));
    if (found)
      return {
        file: found.file,
        subtitle: `${subjects.find((subject) => subject.id === subjectId)?.name} · ${grade}`,
      };
  }
  throw new SetupError(`Aucune leçon n’a l’identifiant « ${id} ».`);
}

export const videoCommand = new Command('video')
  .description('fabrique la vidéo d’une leçon')
  .argument('<id>', 'l’identifiant de la leçon, ou son fichier')
  .requiredOption('--out <fichier>', 'le fichier MP4 à écrire')
  .action(async (id: string, { out }: { out: string }) => {
    if (!/\.mp4$/i.test(out)) throw new SetupError(`« ${out} » doit se terminer par .mp4.`);
    const voiceCommand = readVoiceCommand(loadEnvironment());
    requireVideoTools(voiceCommand);
    const { file, subtitle } = await locate(id);
    const { lesson, problems } = await compileLesson(file);
    if (!lesson) return tellProblems(problems);
    if (!lesson.video) throw new SetupError('Cette leçon n’a pas de partie « # Vidéo ».');

    let shown = 0;
    const onProgress = (share: number) => {
      while (share * 100 >= shown + PERCENT_STEP) console.error(`Vidéo : ${(shown += PERCENT_STEP)} %`);
    };
    const outFile = typedPath(out);
    await mkdir(dirname(outFile), { recursive: true });
    const { seconds } = await renderVideo({
      cover: { title: lesson.title, subtitle },
      source: lesson.video,
      voiceCommand,
      outFile,
      onProgress,
    });
    console.log(`${out} : ${Math.floor(seconds / 60)} min ${seconds % 60} s.`);
  });

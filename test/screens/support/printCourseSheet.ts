// Prints the compiled course sheet of the lesson file in argv[2] as JSON. Jest cannot load the ESM toolchain.
import { compileLesson, formatProblem } from '@pupitre/authoring';

const { lesson, problems } = await compileLesson(process.argv[2]);
if (!lesson) throw new Error(problems.map((problem) => formatProblem(problem)).join('\n'));
console.log(JSON.stringify(lesson.course));

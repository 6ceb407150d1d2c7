// Sheets as PDFs, for premium pupils.
import { renderSheetPdf } from '@pupitre/authoring/pdf';
import type { Context } from '../context';
import { findLesson, readSheet } from './contentService';
import { type Caller, requirePremium } from './tokenService';

export async function printSheet(context: Context, caller: Caller, id: string): Promise<Buffer> {
  requirePremium(caller);
  const sheet = await readSheet(context, caller, id);
  return renderSheetPdf(sheet, await findLesson(context, sheet.lessonId));
}

import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import {
  addPageMarginRule,
  PAGE_HEIGHT_POINTS,
  PAGE_MARGIN_POINTS,
  PAGE_WIDTH_POINTS,
} from '@/domain/pageGeometry';
import type { PdfPrinter } from '@/operations/services';
import { createTaskQueue } from '@/operations/taskQueue';

import { moveIntoStore } from './files';

const PRINT_TIMEOUT_MS = 60_000;

// Parallel calls can hang on Android.
const enqueuePrintJob = createTaskQueue();

function buildPrintOptions(html: string): FilePrintOptions {
  const pageSize = { width: PAGE_WIDTH_POINTS, height: PAGE_HEIGHT_POINTS };
  if (Platform.OS === 'ios') {
    const margin = PAGE_MARGIN_POINTS;
    return { ...pageSize, html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  // Without `textZoom`, Android scales the text by the system font size.
  return { ...pageSize, html: addPageMarginRule(html), textZoom: 100 };
}

async function printWithTimeout(html: string): Promise<File> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
  });
  const { uri } = await Promise.race([printToFileAsync(buildPrintOptions(html)), timeout]).finally(() =>
    clearTimeout(timer),
  );
  return new File(uri);
}

export const phonePrinter: PdfPrinter = {
  printPdf: (html, outputPath) =>
    enqueuePrintJob(async () => moveIntoStore(await printWithTimeout(html), outputPath)),
};

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPERS } from '@/presentation/document/paper';
import { fileNameOf } from '@/presentation/document/titles';

// The sheets carry their own margins, and must not grow with Android's text size.
const AS_LAID_OUT = { margins: { top: 0, right: 0, bottom: 0, left: 0 }, textZoom: 100 };

// expo-print writes here too, so one sweep also clears what an interrupted export left behind.
const temporaryFolder = () => new Directory(Paths.cache, 'Print');

/** Renders a document into a temporary file named after its title. Gives `{ share, discard }`. */
export async function renderPdf({ html, title, paper }) {
  const { uri } = await printToFileAsync({ html, ...PAPERS[paper], ...AS_LAID_OUT });
  const file = new File(uri);
  // A folder for each export, since another app may still be reading an earlier file of the same name.
  const folder = new Directory(temporaryFolder(), randomUUID());
  const name = fileNameOf(title);
  folder.create({ intermediates: true });
  await file.move(new File(folder, name));
  return {
    share: () =>
      shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name }),
    discard: () => folder.delete(),
  };
}

/** Android's share sheet returns before the other app has read the file, so files stay until the next launch. */
export function clearTemporaryPdfs() {
  try {
    temporaryFolder().delete();
  } catch {
    // There is no folder yet, or it is in use and goes at the next launch.
  }
}

import type { ShareResult } from '../../src/platform/files';
import type { NamedFile } from '../fakes/fileDialogs';

export async function downloadFile({
  name,
  bytes,
}: NamedFile): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)]));
  link.download = name;
  link.click();
  return 'shared';
}

export function openFileDialog(): Promise<NamedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
          : null,
      );
    };
    input.click();
  });
}

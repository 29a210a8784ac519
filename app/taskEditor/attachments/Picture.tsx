import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { isImage } from '@/domain/attachments/files';
import type { AttachedFile } from '@/domain/tasks/task';
import { core } from '@/services/wiring';

interface PictureProps {
  file: AttachedFile;
  fit: 'cover' | 'contain';
  /** Shown for a file that is not an image, or one that this device cannot draw. */
  children: ReactElement;
}

/** An attached image, filling its parent. */
export function Picture({ file, fit, children }: PictureProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  const [canDraw, setCanDraw] = useState(isImage(file));

  useEffect(() => {
    if (canDraw) core.files.uriOf(file.localPath).then(setUri, () => setCanDraw(false));
  }, [canDraw, file.localPath]);

  if (!canDraw) return children;
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      aria-label={file.fileName}
      resizeMode={fit}
      // Android would otherwise decode all of a camera's pixels for a thumbnail.
      resizeMethod="resize"
      onError={() => setCanDraw(false)}
      style={StyleSheet.absoluteFill}
    />
  );
}

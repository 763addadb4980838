import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, ScrollView } from 'react-native';
import { Unloaded } from '@/components/States';
import { makeStyles } from '@/constants/styles';
import { radius } from '@/constants/theme';
import { call } from '@/services/api';
import { aspectRatioOf } from '@/utils/aspect-ratio';
import { toBase64 } from '@/utils/storage/vault';

const ZOOM = 2.5;

/** As a data address, so that the page never reaches the phone's image cache on disk. */
async function loadPage(id: string, page: number) {
  const bytes = new Uint8Array(
    await call('getDocumentPage', { params: { id, page } }),
  );
  const uri = `data:image/jpeg;base64,${toBase64(bytes)}`;
  return { uri, aspectRatio: await aspectRatioOf(uri) };
}

type Props = {
  documentId: string;
  page: number;
  label: string;
  zoomed: boolean;
};

export function PageImage({ documentId, page, label, zoomed }: Props) {
  const styles = useStyles();
  const [fitted, setFitted] = useState(0);
  const query = useQuery({
    queryKey: ['getDocumentPage', documentId, page],
    queryFn: () => loadPage(documentId, page),
    staleTime: 'static',
    gcTime: 60_000,
  });
  if (!query.data) return <Unloaded query={query} />;

  const { uri, aspectRatio } = query.data;
  const width = fitted * (zoomed ? ZOOM : 1);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFitted(nativeEvent.layout.width)}
    >
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        style={{ width, height: width / aspectRatio }}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  frame: { flexGrow: 0, borderRadius: radius.badge, boxShadow: shadows.raised },
}));

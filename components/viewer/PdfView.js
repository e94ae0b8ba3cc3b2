import { useState } from 'react';
import Pdf from 'react-native-pdf';
import { Caption } from './Caption';
import { MAX_ZOOM, stageLook } from './stage';

export function PdfView({ uri, label, onError }) {
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(1);
  return (
    <>
      <Pdf
        accessibilityLabel={label}
        source={{ uri }}
        trustAllCerts={false}
        maxScale={MAX_ZOOM}
        onLoadComplete={(count) => setPageCount(count)}
        onPageChanged={(shown) => setPage(shown)}
        onError={onError}
        style={stageLook}
      />
      <Caption text={pageCount > 1 ? `Page ${page} of ${pageCount}` : undefined} />
    </>
  );
}

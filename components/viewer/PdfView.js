import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { t } from '../../functions/shared/language.js';
import { colors } from '../theme';
import { Caption, MAX_ZOOM, stageLook } from './stage';

export function PdfView({ uri, label, onError }) {
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(1);
  return (
    <>
      {/* Pdf gives its style to two nested views, which would double the stage's margins. */}
      <View style={stageLook}>
        <Pdf
          accessibilityLabel={label}
          source={{ uri }}
          trustAllCerts={false}
          maxScale={MAX_ZOOM}
          onLoadComplete={(count) => setPageCount(count)}
          onPageChanged={(shown) => setPage(shown)}
          onError={onError}
          style={styles.pages}
        />
      </View>
      <Caption text={pageCount > 1 ? t('files.page', { page, total: pageCount }) : undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.canvas },
});

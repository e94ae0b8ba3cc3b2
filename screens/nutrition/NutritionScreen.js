import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { nutritionCardSource } from '../../src/firebase/nutrition';
import { useLive } from '../../src/hooks/useLive';
import { localDay, showDay } from '../../utils/dates';
import { CategoryTabs, listCategories } from './CategoryTabs';
import { Pager } from './Pager';

export function NutritionScreen({ navigation, route }) {
  const { uid, isStaff } = useSession();
  const memberId = isStaff ? route.params.memberId : uid;
  const live = useLive(nutritionCardSource(memberId));
  const pager = useRef(null);
  const [position, setPosition] = useState(0);
  const pages = listCategories();

  function turnTo(place) {
    setPosition(place);
    pager.current.setPage(place);
  }
  const edit = (params) => navigation.navigate('EditRecommendation', { memberId, ...params });
  const add = () => edit({ category: pages[position].category });

  return (
    <Page
      title={t('nutrition.title')}
      scrolls={false}
      action={isStaff && { icon: 'add', label: t('nutrition.new'), onPress: add }}
      footer={
        <Text variant="hint" centered>
          {isStaff ? t('nutrition.staff.privacy') : t('nutrition.member.privacy')}
        </Text>
      }
    >
      <WhoseRecord memberId={memberId} />
      <Loaded live={live}>
        {(card) => (
          <>
            <CategoryTabs position={position} onChange={turnTo} />
            <Pager
              ref={pager}
              onPageSelected={({ nativeEvent }) => setPosition(nativeEvent.position)}
              style={styles.pager}
            >
              {pages.map((page) => (
                <View key={page.category} role="tabpanel" aria-label={page.label} style={styles.page}>
                  <Recommendations page={page} card={card} onEdit={isStaff ? edit : undefined} />
                </View>
              ))}
            </Pager>
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Recommendations({ page, card, onEdit }) {
  const recommendations = card.filter(({ category }) => category === page.category);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
      {recommendations.map(({ id, text, updatedAt }) => (
        <Row
          key={id}
          title={text}
          subtitle={t('nutrition.updated', { day: showDay(localDay(updatedAt)) })}
          onPress={onEdit && (() => onEdit({ id }))}
        />
      ))}
      {recommendations.length === 0 && (
        <EmptyState
          icon={page.icon}
          title={t(`nutrition.empty.${page.category}`)}
          message={onEdit ? t('nutrition.staff.emptyMessage') : t('nutrition.member.emptyMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Pages slide from edge to edge.
  pager: { flex: 1, marginHorizontal: -space.lg },
  page: { height: '100%' },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});

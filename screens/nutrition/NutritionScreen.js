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
import { nutritionCardSource } from '../../src/firebase/nutrition';
import { useLive } from '../../src/hooks/useLive';
import { localDay, showDay } from '../../utils/dates';
import { CATEGORY_PAGES } from './categories';
import { CategoryTabs } from './CategoryTabs';
import { Pager } from './Pager';

export function NutritionScreen({ navigation, route }) {
  const { uid, isStaff } = useSession();
  const memberId = isStaff ? route.params.memberId : uid;
  const live = useLive(nutritionCardSource(memberId));
  const pager = useRef(null);
  const [position, setPosition] = useState(0);

  function turnTo(place) {
    setPosition(place);
    pager.current.setPage(place);
  }
  const edit = (params) => navigation.navigate('EditRecommendation', { memberId, ...params });
  const add = () => edit({ category: CATEGORY_PAGES[position].category });

  return (
    <Page
      title="Nutrition card"
      scrolls={false}
      action={isStaff && { icon: 'add', label: 'New recommendation', onPress: add }}
      footer={
        <Text variant="hint" centered>
          Only {isStaff ? 'this member' : 'you'} and agency staff can see this card.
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
              {CATEGORY_PAGES.map((page) => (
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
          subtitle={`Updated ${showDay(localDay(updatedAt))}`}
          onPress={onEdit && (() => onEdit({ id }))}
        />
      ))}
      {recommendations.length === 0 && (
        <EmptyState
          icon={page.icon}
          title={`No ${page.label.toLowerCase()} recommendations`}
          message={onEdit ? 'Tap + to add one.' : 'They will appear once the agency adds them.'}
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

import {StyleSheet, View} from 'react-native';
import {version} from '../../../../package.json';
import {CARD_PADDING} from '../../../assets/dimensions';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';

const CREDITS = [
  {name: 'Figtree', usage: 'Typeface', license: 'SIL Open Font License 1.1'},
  {name: 'Material Design Icons', usage: 'Icons', license: 'Apache License 2.0'},
  {name: 'Leaflet', usage: 'Map viewer', license: 'BSD 2-Clause License'},
  {name: 'Natural Earth', usage: 'Map data', license: 'Public domain'},
  {name: 'GeoNames', usage: 'Place names', license: 'CC BY 4.0'},
];

const AboutSection = () => (
  <>
    <SectionTitle>About</SectionTitle>
    <RowGroup>
      <ListRow icon="earbuds" title="Earmark" description={`Version ${version}`} />
      <View style={styles.credits}>
        <AppText role="heading" variant="heading">
          Credits
        </AppText>
        {CREDITS.map(({name, usage, license}) => (
          <View key={name} accessible>
            <AppText variant="label">{name}</AppText>
            <AppText variant="bodySmall" tone="secondaryText">
              {usage} · {license}
            </AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  </>
);

const styles = StyleSheet.create({
  credits: {gap: 10, padding: CARD_PADDING},
});

export default AboutSection;

import {StyleSheet, View} from 'react-native';
import {usePalette} from '../hooks/usePalette';

const Divider = ({style}) => <View style={[styles.line, {backgroundColor: usePalette().outline}, style]} />;

const styles = StyleSheet.create({
  line: {height: 1},
});

export default Divider;

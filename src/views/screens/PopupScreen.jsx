import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectPopupSettings} from '../../redux/selectors/settings';
import {verifyPhoto} from '../../redux/thunks/photo';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import AddWidgetCard from './popup/AddWidgetCard';
import LivePopupPreview from './popup/LivePopupPreview';
import OverlayBanner from './popup/OverlayBanner';
import PopupOptionsCard from './popup/PopupOptionsCard';
import ThemeCard from './popup/ThemeCard';

const HEADER_OVERLAP_BY_STYLE = {full: 110, mini: 38};

const PopupScreen = () => {
  const dispatch = useDispatch();
  const style = useSelector(state => selectPopupSettings(state).style);

  useFocusEffect(
    useCallback(() => {
      dispatch(verifyPhoto());
    }, [dispatch]),
  );

  return (
    <Screen title="Popup & Themes" subtitle="Style your popup and widgets" overlap={HEADER_OVERLAP_BY_STYLE[style]}>
      <LivePopupPreview />
      <PopupOptionsCard />
      <OverlayBanner />
      <ThemeCard />
      <SectionTitle>Home screen widget</SectionTitle>
      <AddWidgetCard />
    </Screen>
  );
};

export default PopupScreen;

import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {MAX_CONTENT_WIDTH} from '../../assets/dimensions';
import {LIMITED_FONT_SCALE} from '../../assets/typography';
import {selectGrants} from '../../redux/selectors/phone';
import {finishOnboarding} from '../../redux/thunks/settings';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Gradient from '../components/Gradient';
import {useBackHandler} from '../hooks/useBackHandler';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {usePalette} from '../hooks/usePalette';
import {usePermissionRequest} from '../hooks/usePermissionRequest';
import OnboardingIllustration from './onboarding/OnboardingIllustration';
import {FEATURE_STEPS, PERMISSION_STEPS} from './onboarding/onboardingSteps';
import PageDots from './onboarding/PageDots';
import {selectIsFirstLaunch} from './onboarding/selectIsFirstLaunch';
import {useHorizontalSwipe} from './onboarding/useHorizontalSwipe';

const PAGE_MARGIN = 24;
const MIN_ILLUSTRATION_SIZE = 96;
const MAX_ILLUSTRATION_SIZE = 320;
const MIN_LARGE_TITLE_WINDOW_WIDTH = 350;
// The height of everything but the illustration, at a font scale of 1.
const TEXT_AND_BUTTONS_HEIGHT = 390;

const OnboardingScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const {width, height, fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrow(MIN_LARGE_TITLE_WINDOW_WIDTH);
  const requestPermission = usePermissionRequest();
  const grants = useSelector(selectGrants);
  const isFirstLaunch = useSelector(selectIsFirstLaunch);
  const [steps] = useState(() => [...FEATURE_STEPS, ...PERMISSION_STEPS.filter(({key}) => !grants[key])]);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const freeHeight = height - insets.top - insets.bottom - TEXT_AND_BUTTONS_HEIGHT * Math.sqrt(fontScale);
  const illustrationSize = Math.min(MAX_ILLUSTRATION_SIZE, width - 2 * PAGE_MARGIN, freeHeight);

  const moveStep = offset => steps[stepIndex + offset] && setStepIndex(stepIndex + offset);
  const swipeHandlers = useHorizontalSwipe(moveStep);
  useBackHandler(stepIndex > 0 ? () => moveStep(-1) : null);

  useEffect(() => {
    if (!isFirstLaunch) {
      navigation.replace('Tabs');
    }
  }, [isFirstLaunch, navigation]);

  const finish = () => {
    dispatch(finishOnboarding());
  };

  const completeStep = async () => {
    if (step.allowLabel) {
      await requestPermission(step.key, {isExplained: true, isOptional: true});
    }
    if (isLastStep) {
      finish();
    } else {
      moveStep(1);
    }
  };

  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]} {...swipeHandlers}>
      <Gradient colors={palette.welcomeGradient} start={[0.7, 0]} end={[0.3, 1]} />
      <ScrollView key={step.key} contentContainerStyle={[styles.column, styles.page]}>
        <AppText variant="title" tone="onHeader" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Earmark
        </AppText>
        <View style={styles.illustration}>
          {illustrationSize >= MIN_ILLUSTRATION_SIZE && (
            <OnboardingIllustration stepKey={step.key} size={illustrationSize} />
          )}
        </View>
        <AppText
          role="heading"
          variant={isNarrow ? 'headline' : 'display'}
          tone="onHeader"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {step.title}
        </AppText>
        <AppText variant={isNarrow ? 'body' : 'bodyLarge'} tone="onHeader">
          {step.message}
        </AppText>
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        <PageDots pageCount={steps.length} pageIndex={stepIndex} />
        <Button
          variant="inverse"
          label={step.allowLabel ?? (isLastStep ? 'Get started' : 'Next')}
          onPress={completeStep}
        />
        <Button variant="inverseText" label="Set up later" onPress={finish} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN},
  page: {flexGrow: 1, gap: 10, paddingTop: 16},
  illustration: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  actions: {gap: 4, paddingBottom: 8},
});

export default OnboardingScreen;

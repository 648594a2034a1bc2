import { View } from 'react-native';
import { useHomeStyles } from '../../styles/homeStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { GradientCard } from '../common/GradientCard';
import { Touchable } from '../common/Touchable';

/** The card at the top of a principal's Home. `action` is `Button` props. `onOpen` makes the title a button. */
export function HeroCard({ overline, title, figure, detail, action, onOpen }) {
  const styles = useHomeStyles();
  const Heading = onOpen ? Touchable : View;
  return (
    <GradientCard>
      <Heading accessible aria-label={`${title}, ${overline}`} onPress={onOpen} style={styles.heroHeading}>
        <AppText variant="overline" color="onPrimary">
          {overline}
        </AppText>
        <AppText variant="metric" color="onPrimary" numberOfLines={2}>
          {title}
        </AppText>
      </Heading>
      <View style={styles.heroFigures}>
        {figure && (
          <AppText variant="amount" color="onPrimary">
            {figure}
          </AppText>
        )}
        <AppText variant={figure ? 'secondary' : 'body'} color="onPrimary">
          {detail}
        </AppText>
      </View>
      <Button variant="onGradient" style={styles.heroButton} {...action} />
    </GradientCard>
  );
}

import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { StyleSheet } from 'react-native';

import { getAgentQuestions } from '../../utils/wording/agentQuestions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/Headings';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

export function AgentQuestions({ diagnosis }) {
  return (
    <>
      <SectionHeading title="Ask the agent" />
      <Card>
        {getAgentQuestions(diagnosis).map((question) => (
          <Row key={question} gap={10} style={styles.question}>
            <Icon icon={MessageCircleQuestionMark} color="accent" />
            <AppText>{question}</AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-start' },
});

import {useState, type ComponentType, type ReactElement} from 'react';
import {CodeStep, type CodeSubmission} from './CodeStep';
import {ContactStep} from './ContactStep';
import type {StepFrameProps} from './types';
import {useCodeRequest} from './useCodeRequest';

interface ContactProofFlowProps {
  /** The screen around each step. */
  Frame: ComponentType<StepFrameProps>;
  submission: CodeSubmission;
}

/** Asks for a phone number or an e-mail address, then for the code that was sent to it. */
export function ContactProofFlow({
  Frame,
  submission,
}: ContactProofFlowProps): ReactElement {
  const request = useCodeRequest();
  const [previousContact, setPreviousContact] = useState('');
  const {sentCode} = request;

  if (!sentCode) {
    return (
      <ContactStep
        Frame={Frame}
        request={request}
        initialContact={previousContact}
      />
    );
  }
  return (
    <CodeStep
      Frame={Frame}
      request={request}
      sentCode={sentCode}
      submission={submission}
      onChangeContact={() => {
        setPreviousContact(sentCode.contact);
        request.discardCode();
      }}
    />
  );
}

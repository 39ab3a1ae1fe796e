import { useState, type ReactElement } from 'react';

import { AskForCode } from './AskForCode';
import { EnterCode } from './EnterCode';

export function SignInCodeScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  if (sentTo === null) return <AskForCode onSent={setSentTo} />;
  return <EnterCode email={sentTo} onChangeEmail={() => setSentTo(null)} />;
}

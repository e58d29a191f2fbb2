import { render, screen } from '@testing-library/react-native';

import NumberInput from '../../../src/components/forms/NumberInput';
import { i18n } from '../../../src/i18n';

test.each([
  ['next', '继续'],
  ['done', '完成'],
])(
  'translates the %s button above an iOS number pad',
  async (returnKeyType, expected) => {
    await i18n.changeLanguage('zh');

    render(<NumberInput label="数量" returnKeyType={returnKeyType} />);

    expect(screen.getByLabelText('数量')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expected,
    );
  },
);

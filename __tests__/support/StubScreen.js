import { useState } from 'react';

import Screen from '../../src/components/Screen';
import SearchField from '../../src/components/SearchField';

/** A screen with local state and a link to a tab, for navigator tests. */
export default function StubScreen({ navigation, route }) {
  const [text, setText] = useState('');
  return (
    <Screen
      title={route.name}
      footerButtons={[
        {
          label: 'Open low stock',
          onPress: () =>
            navigation.navigate('Products', { filter: 'lowStock' }),
        },
      ]}
    >
      <SearchField
        placeholder={`${route.name} input`}
        value={text}
        onChangeText={setText}
      />
    </Screen>
  );
}

import { PhoneTabs } from './PhoneTabs';

export function Home() {
  return <PhoneTabs />;
}

import LogoImage from '../assets/logo.svg';

/** Drawn for a navy background. */
export default function Logo({ size = 32 }) {
  return <LogoImage aria-hidden width={size} height={size} />;
}

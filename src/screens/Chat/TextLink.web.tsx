export const TextLink = ({ href, children }: { href: string; children: string }) => (
  <a href={href} target="_blank" rel="noopener noreferrer" style={{ color: 'inherit' }}>
    {children}
  </a>
);

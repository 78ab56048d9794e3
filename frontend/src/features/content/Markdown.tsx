/** Renders Markdown as native text. Raw HTML, like any syntax that is not listed here, shows as it was typed. */
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { Fragment, useMemo, type ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { Divider, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useOpenPage } from '../../components/useOpenPage';
import { createStylesHook, fonts, radii, spacing } from '../../theme';

function InlineTokens({ tokens }: { tokens: Token[] }): ReactNode {
  const styles = useStyles();
  const openPage = useOpenPage();

  function renderToken(token: MarkedToken): ReactNode {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return (
          <Span style={styles[token.type]}>
            <InlineTokens tokens={token.tokens} />
          </Span>
        );
      case 'link':
      case 'image':
        return (
          <Span role="link" onPress={() => openPage(token.href)} style={styles.link}>
            <InlineTokens tokens={token.tokens} />
          </Span>
        );
      case 'br':
        return '\n';
      case 'codespan':
      case 'escape':
      case 'text':
        return token.text.replaceAll('\n', ' ');
      default:
        return token.raw;
    }
  }

  return (tokens as MarkedToken[]).map((token, index) => <Fragment key={index}>{renderToken(token)}</Fragment>);
}

function ListBlock({ list }: { list: Tokens.List }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {list.items.map((item, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <Text variant="article" color="action" style={[styles.strong, styles.listMarker]}>
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Stack gap="sm" isFlexible>
            <BlockTokens tokens={item.tokens} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function BlockTokens({ tokens }: { tokens: Token[] }): ReactNode {
  const styles = useStyles();

  function renderToken(token: MarkedToken): ReactNode {
    switch (token.type) {
      case 'space':
      case 'def':
        return null;
      case 'hr':
        return <Divider />;
      case 'list':
        return <ListBlock list={token} />;
      case 'heading':
        return (
          <Text variant={token.depth <= 2 ? 'heading' : 'subheading'} role="heading" style={styles.heading}>
            <InlineTokens tokens={token.tokens} />
          </Text>
        );
      case 'blockquote':
        return (
          <Stack gap="sm" style={styles.quote}>
            <BlockTokens tokens={token.tokens} />
          </Stack>
        );
      default:
        return (
          <Text variant="article" selectable>
            {'tokens' in token && token.tokens ? <InlineTokens tokens={token.tokens} /> : token.raw.trim()}
          </Text>
        );
    }
  }

  return (tokens as MarkedToken[]).map((token, index) => <Fragment key={index}>{renderToken(token)}</Fragment>);
}

export function Markdown({ source }: { source: string }): ReactNode {
  const tokens = useMemo(() => lexer(source), [source]);
  return (
    <Stack>
      <BlockTokens tokens={tokens} />
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  strong: { fontFamily: fonts.bold },
  // Onest has no italic face, and iOS does not synthesize one.
  em: { fontFamily: fonts.semiBold },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.action, textDecorationLine: 'underline' },
  heading: { marginTop: spacing.sm },
  listMarker: { minWidth: 22, flexShrink: 0 },
  quote: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.actionTint },
}));

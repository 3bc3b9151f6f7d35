import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listNativeFiles, readText } from './files';

/** The parser recovers with an ERROR node, or an empty node for a missing token. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(listErrorNodes);
}

export function checkSourceSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return listNativeFiles(/\.(kt|swift)$/).flatMap(filePath => {
    const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
    return listErrorNodes(parse(language, readText(filePath)).root()).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`,
    );
  });
}

export function checkXmlSyntax(): string[] {
  return listNativeFiles(
    /\.(xml|plist|entitlements|xcprivacy|storyboard)$/,
  ).flatMap(filePath => {
    const result = XMLValidator.validate(readText(filePath));
    return result === true
      ? []
      : [`${filePath}:${result.err.line}: ${result.err.msg}`];
  });
}

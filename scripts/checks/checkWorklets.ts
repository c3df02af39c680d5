/**
 * The browser and jest run a worklet as a plain function. A phone copies it, with the variables
 * that it names, to the UI runtime. This finds the calls and the variables that fail there.
 */
import path from 'node:path';

import ts from 'typescript';

/** The functions and gesture callbacks whose first argument Babel turns into a worklet. */
const WORKLET_HOOK_PATTERN = /^(useDerivedValue|useAnimated(Style|Props|Reaction)|scheduleOnUI)$/;
const GESTURE_CALLBACK_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
/** Libraries whose functions run on the UI runtime, and the language's own. */
const UI_RUNTIME_FILE_PATTERN =
  /node_modules\/(typescript|react-native-(reanimated|worklets)|@shopify\/react-native-skia)\//;

type FunctionNode = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isFunctionDeclaration(node) || ts.isFunctionExpression(node) || ts.isArrowFunction(node)
  );
}

function hasWorkletDirective({ body }: FunctionNode): boolean {
  return body !== undefined && ts.isBlock(body) && body.statements[0]?.getText() === "'worklet';";
}

function isWorkletCallback({ parent }: FunctionNode): boolean {
  if (!ts.isCallExpression(parent)) {
    return false;
  }
  const callee = parent.expression;
  const calleeText = callee.getText();
  return ts.isPropertyAccessExpression(callee)
    ? GESTURE_CALLBACK_PATTERN.test(callee.name.text) &&
        calleeText.startsWith('Gesture.') &&
        !calleeText.includes('.runOnJS(true)')
    : WORKLET_HOOK_PATTERN.test(calleeText);
}

function isWorklet(node: ts.Node): node is FunctionNode {
  return isFunctionNode(node) && (hasWorkletDirective(node) || isWorkletCallback(node));
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function isInside(node: ts.Node, ancestor: ts.Node): boolean {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

/** Returns why `call` fails on the UI runtime. A callee known only by its type is trusted. */
function findCallFault(checker: ts.TypeChecker, call: ts.CallExpression): string | null {
  const callee = checker.getResolvedSignature(call)?.declaration;
  if (!callee || UI_RUNTIME_FILE_PATTERN.test(callee.getSourceFile().fileName)) {
    return null;
  }
  const isPlainFunction =
    callee.getSourceFile().isDeclarationFile ||
    ('body' in callee && !ts.findAncestor(callee, isWorklet));
  return isPlainFunction ? `calls ${call.expression.getText()}, which is not a worklet` : null;
}

/** A worklet captures the whole object, even when it reads one property. */
function holdsClassInstance(
  checker: ts.TypeChecker,
  type: ts.Type,
  visited: Set<ts.Type>,
): boolean {
  if (visited.has(type)) {
    return false;
  }
  visited.add(type);
  const holdsInstance = (part: ts.Type): boolean => holdsClassInstance(checker, part, visited);
  if (type.isUnionOrIntersection()) {
    return type.types.some(holdsInstance);
  }
  const declaration = type.getSymbol()?.declarations?.[0];
  if (!declaration || declaration.getSourceFile().isDeclarationFile) {
    const elementType = checker.isArrayLikeType(type) ? type.getNumberIndexType() : undefined;
    return elementType !== undefined && holdsInstance(elementType);
  }
  return (
    ts.isClassDeclaration(declaration) ||
    type.getProperties().some((property) => holdsInstance(checker.getTypeOfSymbol(property)))
  );
}

/** Returns why `worklet` cannot capture the variable that `identifier` names. */
function findCaptureFault(
  checker: ts.TypeChecker,
  worklet: FunctionNode,
  identifier: ts.Identifier,
): string | null {
  const declaration = checker.getSymbolAtLocation(identifier)?.declarations?.[0];
  const isVariable =
    declaration &&
    [ts.isVariableDeclaration, ts.isBindingElement, ts.isParameter, isWorklet].some((isKind) =>
      isKind(declaration),
    );
  if (!isVariable || declaration.getSourceFile() !== worklet.getSourceFile()) {
    return null;
  }
  if (isInside(declaration, worklet)) {
    return null;
  }
  if (worklet.parameters.some((parameter) => isInside(identifier, parameter))) {
    return `uses ${identifier.text} in a default parameter, before its closure is unpacked`;
  }
  const isDeclaredLater =
    declaration.pos > worklet.pos &&
    ts.findAncestor(declaration.parent, isFunctionNode) ===
      ts.findAncestor(worklet.parent, isFunctionNode);
  if (isDeclaredLater) {
    return `captures ${identifier.text} before its declaration`;
  }
  return holdsClassInstance(checker, checker.getTypeAtLocation(identifier), new Set())
    ? `captures ${identifier.text}, which holds an instance of a class`
    : null;
}

function listFaults(checker: ts.TypeChecker, worklet: FunctionNode): string[] {
  return listDescendants(worklet).flatMap((node) => {
    const fault =
      (ts.isCallExpression(node) && findCallFault(checker, node)) ||
      (ts.isIdentifier(node) && findCaptureFault(checker, worklet, node));
    const file = node.getSourceFile();
    const lineNumber = file.getLineAndCharacterOfPosition(node.getStart()).line + 1;
    return fault ? [`${path.relative('.', file.fileName)}:${lineNumber}: a worklet ${fault}`] : [];
  });
}

const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, path.resolve('.'));
const appFileNames = fileNames.filter((name) => /^src\/(?!engine)/.test(path.relative('.', name)));
const program = ts.createProgram(appFileNames, options);
const checker = program.getTypeChecker();
const worklets = program
  .getSourceFiles()
  .filter(({ fileName }) => appFileNames.includes(fileName))
  .flatMap((file) => listDescendants(file).filter(isWorklet));
const faults = worklets.flatMap((worklet) => listFaults(checker, worklet));

faults.forEach((fault) => console.error(fault));
console.log(`${worklets.length} worklets, ${faults.length} faults`);
process.exitCode = faults.length > 0 || worklets.length === 0 ? 1 : 0;

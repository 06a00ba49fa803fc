import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Binary from 'lucide-react-native/icons/binary';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CaseLower from 'lucide-react-native/icons/case-lower';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import Code from 'lucide-react-native/icons/code';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import FileText from 'lucide-react-native/icons/file-text';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Link from 'lucide-react-native/icons/link';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Space from 'lucide-react-native/icons/space';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import Unlink from 'lucide-react-native/icons/unlink';

/** By tool id. */
export const TOOL_ICONS = {
  prefixSuffix: BetweenHorizontalStart,
  sort: ArrowDownAZ,
  reverse: ArrowUpDown,
  removeDuplicates: CopyMinus,
  trim: Scissors,
  removeEmptyLines: FoldVertical,
  extractColumn: Columns3,
  upperCase: CaseUpper,
  lowerCase: CaseLower,
  titleCase: CaseSensitive,
  encodeUrl: Link,
  decodeUrl: Unlink,
  encodeBase64: Binary,
  decodeBase64: FileText,
  encodeHtml: CodeXml,
  decodeHtml: Code,
  collapseSpaces: FoldHorizontal,
  tabsToSpaces: Space,
  spacesToTabs: ArrowRightToLine,
  addLineBreaks: TextWrap,
  removeLineBreaks: Merge,
  insertDate: CalendarClock,
};

// Written by scripts/generate-core-table.ts.
export const LIBRARIES: readonly string[] = ["json","date","set","time","csv","yaml","prime","securerandom","ostruct","matrix","benchmark","stringio","strscan","fileutils","forwardable","singleton","base64","erb","logger","digest","pathname","uri","delegate","observer","optparse","shellwords","tsort","zlib"];
export const PACKED_TYPES: Record<string, Partial<Record<"parent" | "library" | "lacks" | "constants" | "methods", string>>> = {
"Object": { methods: `class			Class
clone	freeze: nil		self
define_singleton_method	symbol, method			Symbol	Symbol
display	port = nil		NilClass	NilClass
dup			self
enum_for	*values	 	Enumerator[?,?]	Enumerator[?,?]	Enumerator[?,?]
eql?	other			Boolean
equal?	other			Boolean
extend	module, ...			self
freeze			self
frozen?			Boolean
hash			Integer
inspect			String
instance_eval	string, [filename], [lineno]			?	$block	self
instance_exec	arg...	 			$block
instance_of?	class			Boolean
instance_variable_defined?	symbol			Boolean
instance_variable_get	symbol			?
instance_variable_set	symbol, obj			?
instance_variables			Array[Symbol]
is_a?	class			Boolean
itself			self
kind_of?	value			Boolean
method	sym			Method
methods	regular = true		Array[Symbol]	Array[Symbol]
nil?			Boolean
object_id			Integer
private_methods	all = true		Array[Symbol]	Array[Symbol]
protected_methods	all = true		Array[Symbol]	Array[Symbol]
public_method	sym			Method
public_methods	all = true		Array[Symbol]	Array[Symbol]
public_send	symbol, [args...]			?	?
remove_instance_variable	symbol			?
respond_to?	method_name			Boolean
send	symbol, [args...]			?	?
singleton_class			Class
singleton_method	sym			Method
singleton_methods	all = true		Array[Symbol]	Array[Symbol]
tap		object			self	self
then		object	Enumerator[self,?]		$block	self
to_enum	*values	 	Enumerator[?,?]	Enumerator[?,?]	Enumerator[?,?]
to_json	*values		String	String			json
to_s			String
to_yaml	options = {}		String	$argument			yaml
yield_self		element	Enumerator[self,?]		$block	self` },
"Object.": { parent: `Class`, constants: `ARGF	ARGF.class
ARGV	Array
ArgumentError	ArgumentError.
Array	Array.
Class	Class.
Comparable	Comparable.
Complex	Complex.
Data	Data.
Dir	Dir.
ENV	Object
EOFError	EOFError.
EncodingError	EncodingError.
Enumerable	Enumerable.
Enumerator	Enumerator.
Exception	Exception.
Fiber	Fiber.
FiberError	FiberError.
File	File.
Float	Float.
FloatDomainError	FloatDomainError.
FrozenError	FrozenError.
Hash	Hash.
IO	IO.
IOError	IOError.
IndexError	IndexError.
Integer	Integer.
JSON	JSON.
Kernel	Kernel.
KeyError	KeyError.
LoadError	LoadError.
LocalJumpError	LocalJumpError.
Marshal	Marshal.
MatchData	MatchData.
Math	Math.
Method	Method.
Module	Module.
Mutex	Mutex.
NameError	NameError.
NilClass	NilClass.
NoMatchingPatternError	NoMatchingPatternError.
NoMatchingPatternKeyError	NoMatchingPatternKeyError.
NoMemoryError	NoMemoryError.
NoMethodError	NoMethodError.
NotImplementedError	NotImplementedError.
Numeric	Numeric.
Object	Object.
Pathname	Pathname.
Proc	Proc.
Queue	Queue.
RUBY_COPYRIGHT	String
RUBY_DESCRIPTION	String
RUBY_ENGINE	String
RUBY_ENGINE_VERSION	String
RUBY_PATCHLEVEL	Integer
RUBY_PLATFORM	String
RUBY_RELEASE_DATE	String
RUBY_REVISION	String
RUBY_VERSION	String
Random	Random.
Range	Range.
RangeError	RangeError.
Rational	Rational.
Regexp	Regexp.
RegexpError	RegexpError.
RuntimeError	RuntimeError.
STDERR	IO
STDIN	IO
STDOUT	IO
ScriptError	ScriptError.
SecurityError	SecurityError.
Set	Set.
StandardError	StandardError.
StopIteration	StopIteration.
String	String.
Struct	Struct.
Symbol	Symbol.
SyntaxError	SyntaxError.
SystemCallError	SystemCallError.
SystemExit	SystemExit.
SystemStackError	SystemStackError.
TOPLEVEL_BINDING	Binding
Thread	Thread.
Time	Time.
TrueClass	TrueClass.
TypeError	TypeError.
UncaughtThrowError	UncaughtThrowError.
ZeroDivisionError	ZeroDivisionError.
Date	Date.
DateTime	DateTime.
CSV	CSV.
YAML	YAML.
Prime	Prime.
SecureRandom	SecureRandom.
OpenStruct	OpenStruct.
Matrix	Matrix.
Vector	Vector.
Benchmark	Benchmark.
StringIO	StringIO.
StringScanner	StringScanner.
FileUtils	FileUtils.
Forwardable	Forwardable.
Singleton	Singleton.
Base64	Base64.
ERB	ERB.
Logger	Logger.`, methods: `new			?
yaml_tag	url						yaml` },
"Kernel": { methods: `class			Class
clone	freeze: nil		self
define_singleton_method	symbol, method			Symbol	Symbol
display	port = nil		NilClass	NilClass
dup			self
enum_for	*values	 	Enumerator[?,?]	Enumerator[?,?]	Enumerator[?,?]
eql?	other			Boolean
extend	module, ...			self
freeze			self
frozen?			Boolean
hash			Integer
inspect			String
instance_of?	class			Boolean
instance_variable_defined?	symbol			Boolean
instance_variable_get	symbol			?
instance_variable_set	symbol, obj			?
instance_variables			Array[Symbol]
is_a?	value			Boolean
itself			self
kind_of?	value			Boolean
method	sym			Method
methods	regular = true		Array[Symbol]	Array[Symbol]
nil?			Boolean
object_id			Integer
private_methods	all = true		Array[Symbol]	Array[Symbol]
protected_methods	all = true		Array[Symbol]	Array[Symbol]
public_method	sym			Method
public_methods	all = true		Array[Symbol]	Array[Symbol]
public_send	symbol, [args...]			?	?
remove_instance_variable	symbol			?
respond_to?	symbol, include_all = false			Boolean
send	symbol, [args...]			?	?
singleton_class			Class
singleton_method	sym			Method
singleton_methods	all = true		Array[Symbol]	Array[Symbol]
tap		x			self	self
then		element	Enumerator[self,?]		$block	self
to_enum	*values	 	Enumerator[?,?]	Enumerator[?,?]	Enumerator[?,?]
to_s			String
yield_self		element	Enumerator[self,?]		$block	self` },
"Kernel.": { parent: `Module`, methods: `Array	object			Tuple[]
Complex	real, imag = 0, exception: true			Complex
Float	arg, exception: true			Float
Hash	object			Hash[?,?]
Integer	object, base = 0, exception: true			Integer
Pathname	path			Pathname
Rational	x, y, exception: true			Rational
String	object			String
URI	uri						uri
abort	msg = nil		?	?
at_exit		 			Proc
binding			Binding
block_given?			Boolean
caller	start = 1, length = nil		Array[String]	Array[String]
caller_locations	start = 1, length = nil		Array[Thread::Backtrace::Location]	Array[Thread::Backtrace::Location]
catch	[tag]	tag			?	$argument
eval	string, [binding], [filename], [lineno]			?
exit	status = true		?	?
fail	*values		?	?
format	*values			String
gets	sep, limit, [getline_args]		String	String
global_variables			Array[Symbol]
lambda		 			Proc
load	filename, wrap = false			Boolean
local_variables			Array[Symbol]
loop		 	Enumerator[NilClass,?]		?
open	path, mode = 'r', perm = 0666			IO	$block	IO
p	[object]		NilClass	$argument
print	*objects		NilClass	NilClass
printf	io, format_string, *objects		NilClass	NilClass
proc		 			Proc
putc	int			$argument
puts	*objects		NilClass	NilClass
raise	*values		?	?
rand	max = 0		Float	Float
readline	sep, limit, chomp: false		String	String
readlines	sep, limit, chomp: false		Array[String]	Array[String]
require	path			Boolean
require_relative	string			Boolean
sleep	secs = nil		?	?
sprintf	*values			String
srand	number = Random.new_seed		Integer	Integer
throw	tag, [obj]			?
warn	*msgs, uplevel: nil, category: nil		NilClass	NilClass` },
"Module": { parent: `Object`, methods: `alias_method	new_name, old_name			Symbol
ancestors			Array[Module]
attr	name, ...		Array[Symbol]	Array[Symbol]
attr_accessor	*names		Array[Symbol]	Array[Symbol]
attr_reader	*names		Array[Symbol]	Array[Symbol]
attr_writer	*names		Array[Symbol]	Array[Symbol]
autoload	const, filename			NilClass
autoload?	name, inherit = true			String
class_eval	string, [filename], [lineno]			?	$block	self
class_exec	arg...	 			$block
class_variable_defined?	symbol			Boolean
class_variable_get	symbol			?
class_variable_set	symbol, obj			?
class_variables	inherit = true		Array[Symbol]	Array[Symbol]
const_defined?	sym, inherit = true			Boolean
const_get	sym, inherit = true			?
const_missing	sym			?
const_set	sym, obj			?
const_source_location	sym, inherit = true			Tuple[String,Integer]
constants	inherit = true		Array[Symbol]	Array[Symbol]
define_method	symbol, method			Symbol	Symbol
deprecate_constant	symbol, ...		self	self
eql?	value			Boolean
equal?	value			Boolean
include	*modules			self
include?	module			Boolean
included_modules			Array[Module]
instance_method	symbol			UnboundMethod
instance_methods	include_super = true		Array[Symbol]	Array[Symbol]
method_defined?	symbol, inherit = true			Boolean
module_eval	string, [filename], [lineno]			?	$block	self
module_exec	arg...	 			$block
name			String
prepend	module, ...			self
private_class_method	symbol, ...		self	self
private_constant	symbol, ...		self	self
private_instance_methods	include_super = true		Array[Symbol]	Array[Symbol]
private_method_defined?	symbol, inherit = true			Boolean
protected_instance_methods	include_super = true		Array[Symbol]	Array[Symbol]
protected_method_defined?	symbol, inherit = true			Boolean
public_class_method	symbol, ...		self	self
public_constant	symbol, ...		self	self
public_instance_method	symbol			UnboundMethod
public_instance_methods	include_super = true		Array[Symbol]	Array[Symbol]
public_method_defined?	symbol, inherit = true			Boolean
refinements			Array[Refinement]
remove_class_variable	sym			?
remove_method	symbol		self	self
set_temporary_name	string			self
singleton_class?			Boolean
undef_method	symbol		self	self
undefined_instance_methods			Array[Symbol]` },
"Module.": { parent: `Object.`, lacks: `allocate`, methods: `constants	[inherited]		Array[Integer]
nesting			Array[Module]
new			Module		Module	Module
used_modules			Array[Module]
used_refinements			Array[Refinement]` },
"Class": { parent: `Module`, methods: `allocate			?
attached_object			?
new	args, ...		?
subclasses			Array[Class]
superclass			Class` },
"Class.": { parent: `Module.`, methods: `allocate			?
new	super_class = Object		Class	Class	Class	Class` },
"Comparable": { methods: `between?	min, max			Boolean
clamp	min, max			?` },
"Comparable.": { parent: `Module` },
"Enumerable": { methods: `all?		element	Boolean		Boolean	$0
any?		element	Boolean		Boolean	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
compact			Array[$0]
count	[object]		Integer	Integer	Integer	$0
cycle	n = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
detect	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
drop	n			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each_cons	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_slice	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index		element, index	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	memo	element, memo		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
entries	*args		Array[$0]
filter		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[n]		$0	Array[$0]
flat_map		element	Enumerator		Array	$0
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	object			Boolean
inject	[start]	result, element	$0	$0	?	$block $0
lazy			Enumerator::Lazy[$0]
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
max	[count]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	object			Boolean
min	[count]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
none?		element	Boolean		Boolean	$0
one?	[pattern]		Boolean		Boolean	$0
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
reduce	[start]	result, element	$0	$0	?	$block $0
reject		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
reverse_each	*args	element	Enumerator[$0]		?	$0
select		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
sum	[start]	element	$0	$argument	$block	$0
take	n			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally			Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_h	*args		Hash[?,?]		Hash[$block,$block]	$0
to_set	*args		Set[$0]		Set[$block]	$0
uniq			Array[$0]		Array[$0]	$0
zip	*other_arrays			Array[Tuple[$0,?]]	NilClass	Tuple[$0,?]` },
"Enumerable.": { parent: `Module` },
"NilClass": { parent: `Object`, methods: `rationalize	eps = nil		Rational	Rational
to_a			Tuple[]
to_c			Complex
to_f			Float
to_h			?
to_i			Integer
to_r			Rational` },
"NilClass.": { parent: `Object.`, lacks: `new` },
"TrueClass": { parent: `Object` },
"TrueClass.": { parent: `Object.`, lacks: `new` },
"String": { parent: `Object`, methods: `[]	*values			String
append_as_bytes	*objects			String
ascii_only?			Boolean
b			String
between?	min, max			Boolean
byteindex	object, offset = 0			Integer
byterindex	object, offset = self.bytesize			Integer
bytes			Array[Integer]		self	Integer
bytesize			Integer
byteslice	offset, length = 1			String
bytesplice	offset, length, str, str_offset, str_length			String
capitalize			String	String
capitalize!			self	self
casecmp	other_string			Integer
casecmp?	other_string			Boolean
center	width, [padding]			String
chars			Array[String]		self	String
chomp	[ending]		String	String
chomp!	line_sep = nil		self	NilClass
chop			String
chop!			self
chr			String
clamp	min, max			?
clear			self
codepoints			Array[Integer]		self	Integer
concat	*objects		self	self
count	characters			Integer
dedup			self
delete	characters			String
delete!	*selectors			self
delete_prefix	prefix			String
delete_prefix!	prefix			self
delete_suffix	suffix			String
delete_suffix!	suffix			self
downcase			String	String
downcase!			self	self
dump			String
each_byte		byte	Enumerator[Integer,self]		self	Integer
each_char		char	Enumerator[String,self]		self	String
each_codepoint		codepoint	Enumerator[Integer,self]		self	Integer
each_grapheme_cluster		grapheme_cluster	Enumerator[String,self]		self	String
each_line		line	Enumerator[String,self]	Enumerator[String,self]	self	String
empty?			Boolean
encode	dst_encoding, src_encoding		self	self
encode!	dst_encoding, src_encoding		self	self
encoding			Encoding
end_with?	*suffixes		Boolean	Boolean
eql?	object			Boolean
force_encoding	encoding			self
getbyte	index			Integer
grapheme_clusters			Array[String]		self	String
gsub	pattern, replacement			String	String	String
gsub!	pattern, replacement			self	self	String
hex			Integer
include?	text			Boolean
index	text or pattern, [start]			Integer
insert	offset, other_string			self
intern			Symbol
length			Integer
lines	[chomp: true]		Array[String]	Array[String]	self	String
ljust	width, [padding]			String
lstrip	*selectors		String
lstrip!	*selectors		self
match	pattern, offset = 0			MatchData	$block	MatchData
match?	pattern, offset = 0			Boolean
next			String
next!			self
oct			Integer
ord			Integer
parse_csv			Array[String]				csv
partition	pattern			Tuple[String,String,String]
prepend	*other_strings		self	self
replace	other_string			self
reverse			String
reverse!			self
rindex	pattern, offset = self.length			Integer
rjust	width, [padding]			String
rpartition	pattern			Tuple[String,String,String]
rstrip	*selectors		String
rstrip!	*selectors		self
scan	pattern			Array	self	?
scrub	replacement_string = default_replacement_string		String	String	String	String
scrub!	replacement_string = default_replacement_string		self	self	self	String
setbyte	index, integer			?
shellescape							shellwords
shellsplit							shellwords
size			Integer
slice	index or range, [length]			String
slice!	start, length			String
split	[separator], [limit]		Array[String]	Array[String]	self	String
squeeze	*selectors		String	String
squeeze!	*selectors		self	self
start_with?	*prefixes		Boolean	Boolean
strip			String
strip!	*selectors		self
sub	pattern, replacement			String	String	String
sub!	pattern, replacement			self	self	String
succ			String
succ!			self
sum	[start]	element	$0	$argument	$block
swapcase			String	String
swapcase!	mapping		self	self
to_c			Complex
to_f			Float
to_i	[base]		Integer	Integer
to_r			Rational
to_str			String
to_sym			Symbol
tr	from, to			String
tr!	selector, replacements			self
tr_s	selector, replacements			String
tr_s!	selector, replacements			self
undump			String
unicode_normalize	form = :nfc		self	self
unicode_normalize!	form = :nfc		self	self
unicode_normalized?	form = :nfc		Boolean	Boolean
unpack	template, offset: 0			Array[?]	NilClass	?
unpack1	template, offset: 0			?
upcase			String	String
upcase!			self	self
upto	other_string, exclusive = false	string		Enumerator[String,self]	self	String
valid_encoding?			Boolean` },
"String.": { parent: `Object.`, methods: `new	string = ''.encode(Encoding::ASCII_8BIT)		String	String
try_convert	object			String` },
"Symbol": { parent: `Object`, methods: `[]	*values			String
between?	min, max			Boolean
capitalize			Symbol	Symbol
casecmp	object			Integer
casecmp?	object			Boolean
clamp	min, max			?
downcase			Symbol	Symbol
empty?			Boolean
encoding			Encoding
end_with?	*strings		Boolean	Boolean
id2name			String
intern			self
length			Integer
match	pattern, offset = 0			MatchData	$block	MatchData
match?	pattern, offset			Boolean
name			String
next			Symbol
size			Integer
slice	*values			String
start_with?	*string_or_regexp		Boolean	Boolean
succ			Symbol
swapcase			Symbol	Symbol
to_json	state = nil, *a		String	String			json
to_proc			Proc
to_sym			self
upcase			Symbol	Symbol` },
"Symbol.": { parent: `Object.`, lacks: `new`, methods: `all_symbols			Array[Symbol]` },
"Numeric": { parent: `Object`, methods: `abs			Numeric
abs2			Numeric
angle			Numeric
arg			Numeric
between?	min, max			Boolean
ceil	ndigits = 0		Integer	Numeric
clamp	min, max			?
clone	freeze: true		self
coerce	other			Tuple[Numeric,Numeric]
conj			Numeric
conjugate			Numeric
denominator			Integer
div	other			Integer
divmod	other			Tuple[Numeric,Numeric]
fdiv	other			Numeric
finite?			Boolean
floor	ndigits = 0		Integer	Numeric
i			Complex
imag			Numeric
imaginary			Numeric
infinite?			Integer
integer?			Boolean
magnitude			Numeric
modulo				Numeric
negative?			Boolean
nonzero?			self
numerator			Numeric
phase			Numeric
polar			Tuple[Numeric,Numeric]
positive?			Boolean
quo	int_or_rat			Numeric
real			Numeric
real?			Boolean
rect			Tuple[Numeric,Numeric]
rectangular			Tuple[Numeric,Numeric]
remainder	other			Numeric
round	digits = 0		Integer	Numeric
singleton_method_added	symbol			NilClass
step	to = nil, by = 1	n	Enumerator[Numeric,self]	Enumerator[Numeric,self]	self	Numeric
to_c			Complex
to_int			Integer
truncate	digits = 0		Integer	Numeric
zero?			Boolean` },
"Numeric.": { parent: `Object.`, methods: `new			Numeric` },
"Integer": { parent: `Numeric`, methods: `[]	*values			Integer
abs			Integer
abs2			Integer
allbits?	mask			Boolean
anybits?	mask			Boolean
bit_length			Integer
ceildiv	numeric			Integer
chr	[encoding]		String	String
coerce	numeric			Tuple[Numeric,Numeric]
conj			Integer
conjugate			Integer
digits	base = 10		Array[Integer]	Array[Integer]
div	numeric			Integer
divmod	other			Tuple[Integer,Integer]
downto	limit	i		Enumerator[Integer,self]	Integer	Integer
eql?	value			Boolean
even?			Boolean
fdiv	numeric			Float
floor	[digits]		Integer	Integer
gcd	other_int			Integer
gcdlcm	other_int			Tuple[Integer,Integer]
imag			Integer
imaginary			Integer
inspect	base = 10		String	String
lcm	other_int			Integer
magnitude			Integer
modulo				Float
next			Integer
nobits?	mask			Boolean
numerator			Integer
odd?			Boolean
ord			Integer
polar			Tuple[Integer,Numeric]
pow	integer, integer			Integer
pred			Integer
prime?							prime
prime_division	[generator]						prime
quo	value			Rational
rationalize	[eps]		Rational	Rational
real			self
rect			Tuple[Integer,Numeric]
rectangular			Tuple[Integer,Numeric]
remainder	other			Integer
round	[digits]		Integer	Numeric
size			Integer
step	limit, [step]	i	Enumerator[Integer,?]	Enumerator[Integer]	?	Integer
succ			Integer
times		i	Enumerator[Integer,self]		self	Integer
to_f			Float
to_i			Integer
to_r			Rational
to_s	[base]		String	String
truncate	ndigits = 0		Integer	Integer
upto	limit	i		Enumerator[Integer,self]	Integer	Integer` },
"Integer.": { parent: `Numeric.`, lacks: `new`, methods: `each_prime	ubound						prime
from_prime_division	pd						prime
sqrt	numeric			Integer
try_convert	object			Integer` },
"Float": { parent: `Numeric`, methods: `abs			Float
abs2			Float
coerce	other			Tuple[Float,Float]
conj			Float
conjugate			Float
div	value			Integer
divmod	other			Tuple[Integer,Float]
fdiv	other			Complex
imag			Integer
imaginary			Integer
magnitude			Float
modulo				Float
nan?			Boolean
next_float			Float
numerator			Integer
polar			Tuple[Float,Numeric]
prev_float			Float
quo	other			Complex
rationalize	[eps]		Rational	Rational
real			Float
rect			Tuple[Float,Numeric]
rectangular			Tuple[Float,Numeric]
remainder	value			Float
round	[digits]		Integer	Float
step	*values	element	Enumerator[Float,self]	Enumerator[Float,self]	self	Float
to_f			Float
to_i			Integer
to_r			Rational
truncate	ndigits = 0		Integer	Numeric` },
"Float.": { parent: `Numeric.`, lacks: `new`, constants: `DIG	Integer
EPSILON	Float
INFINITY	Float
MANT_DIG	Integer
MAX	Float
MAX_10_EXP	Integer
MAX_EXP	Integer
MIN	Float
MIN_10_EXP	Integer
MIN_EXP	Integer
NAN	Float
RADIX	Integer` },
"Rational": { parent: `Numeric`, methods: `abs			Rational
abs2			Rational
ceil	[ndigits]		Integer	Numeric
coerce	value			Tuple[Numeric,Numeric]
conj			Rational
conjugate			Rational
div	value			Integer
divmod	value			Tuple[Integer,Rational]
eql?	value			Boolean
fdiv	numeric			Float
floor	[ndigits]		Integer	Numeric
imag			Integer
imaginary			Integer
magnitude			Rational
modulo	value			Float
numerator			Integer
polar			Tuple[Rational,Numeric]
quo				Float
rationalize	[eps]		Rational	Rational
real			Rational
rect			Tuple[Rational,Numeric]
rectangular			Tuple[Rational,Numeric]
remainder	value			Float
round	[ndigits], [half: mode]		Integer	Numeric
step	*values	element	Enumerator[Rational,self]	Enumerator[Rational,self]	self	Rational
to_f			Float
to_i			Integer
to_json	*args		String	String			json
to_r			Rational
truncate	[ndigits]		Integer	Numeric` },
"Rational.": { parent: `Numeric.`, lacks: `allocate new` },
"Complex": { parent: `Numeric`, lacks: `between? ceil clamp div divmod floor i modulo negative? positive? remainder round step truncate`, methods: `angle			Float
arg			Float
coerce	value			Tuple[Complex,Complex]
conj			Complex
conjugate			Complex
eql?	value			Boolean
fdiv	numeric			Complex
numerator			Complex
phase			Float
polar			Tuple[Numeric,Float]
quo				Complex
rationalize	epsilon = nil		Rational	Rational
to_f			Float
to_i			Integer
to_json	*args		String	String			json
to_r			Rational` },
"Complex.": { parent: `Numeric.`, lacks: `allocate new`, constants: `I	Complex`, methods: `polar	abs, arg = 0			Complex
rect	real, imag = 0			Complex
rectangular	real, imag = 0			Complex` },
"Array": { parent: `Object`, methods: `[]	start, length			$0
all?		element	Boolean	Boolean	Boolean	$0
any?		element	Boolean	Boolean	Boolean	$0
append	*objects		self	self
assoc	object			Array[?]
at	index			$0
bsearch		element	Enumerator[$0,$0]		$0	$0
bsearch_index		element			Integer	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
clear			self
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect!		element	Enumerator[$0,self]		self	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
combination	count	element		Enumerator[Array[$0],self]	self	Array[$0]
compact			Array[$0]
compact!			self
concat	*other_arrays		self	self
count	[item]	element	Integer	Integer	Integer	$0
cycle	count = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
deconstruct			self
delete	item			$0	$0	$argument
delete_at	index			$0
delete_if		element	Enumerator[$0,self]		self	$0
detect		element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
difference	*other_arrays = []		Array[$0]	Array[$0]
dig	index, *identifiers			$0
drop	count			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each		element	Enumerator[$0,self]		self	$0
each_cons	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_index		index	Enumerator[Integer,self]		self	Integer
each_slice	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index		element, index	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	memo	element, memo		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
empty?			Boolean
entries	*values		Array[$0]
enum_for	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
eql?	other_array			Boolean
fetch	index, [default]			$0	$0	Integer
fetch_values	*indexes		self	self
fill	object, start = nil, count = nil			self	self	Integer
filter		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter!		element	Enumerator[$0,self]		self	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find		element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[count]		$0	Array[$0]
flat_map		element	Enumerator		Array	$0
flatten	depth = nil		Array	Array
flatten!	depth = nil		self	self
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	object			Boolean
index	item		Enumerator[$0,Integer]	Integer	Integer	$0
inject	[start]	result, element	$0	$0	?	$block $0
insert	index, *objects			self
intersect?	other_array			Boolean
intersection	*other_arrays		Array[$0]	Array[$0]
join	[separator]		String	String
keep_if		element	Enumerator[$0,self]		self	$0
last	[count]		$0	Array[$0]
lazy			Enumerator::Lazy[$0]
length			Integer
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
map!		element	Enumerator[$0,self]		self	$0
max	[count]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	object			Boolean
min	[count]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
none?		element	Boolean	Boolean	Boolean	$0
one?	[object]		Boolean	Boolean	Boolean	$0
pack	template, buffer: nil			String
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
permutation	count = self.size	permutation	Enumerator[Array[$0],Array[$0]]	Enumerator[Array[$0],Array[$0]]	Array[$0]	Array[$0]
pop	[count]		$0	Array[$0]
prepend	*objects		self	self
product	*other_arrays			Array[Array]
push	*items		self	self
rassoc	object			Array[?]
reduce	[start]	result, element	$0	$0	?	$block $0
reject		element	Enumerator[$0,self]		self	$0
reject!		element	Enumerator[$0,self]		self	$0
repeated_combination	size	combination		Enumerator[Array[$0],self]	self	Array[$0]
repeated_permutation	size	permutation		Enumerator[Array[$0],self]	self	Array[$0]
replace	value			self
reverse			Array[$0]
reverse!			Array[$0]
reverse_each		element	Enumerator[$0,self]		self	$0
rfind	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
rindex	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
rotate	count = 1		Array[$0]	Array[$0]
rotate!	count = 1		self	self
sample	[count]		$0	Array[$0]
select		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
select!		element	Enumerator[$0,self]		self	$0
shelljoin							shellwords
shift	[count]		$0	Array[$0]
shuffle			Array[$0]
shuffle!			self
size			Integer
slice	index or range, [length]			$0
slice!	start, length			$0
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort!			self		self	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
sort_by!		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
sum	[start]	element	$0	$argument	$block	$0
take	count			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally			Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_ary			self
to_csv			String				csv
to_enum	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
to_h			Hash		Hash	$0
to_set	*args		Set[$0]		Set[$block]	$0
transpose			self
union	*other_arrays		Array[$0]	Array[$0]
uniq			Array[$0]		Array[$0]	$0
uniq!			self		self	$0
unshift	*objects		self	self
values_at	*specifiers		Array[$0]	Array[$0]
zip	*other_arrays			Array[Array]		Tuple[$0,?]` },
"Array.": { parent: `Object.`, methods: `[]	*values		Array[?]	Array[?]
new	[size], [value]	index	Array	Array	Array[$block]	Integer
try_convert	object			Array[?]` },
"Hash": { parent: `Object`, methods: `[]	value			$1
all?		key, value	Boolean		Boolean	Tuple[$0,$1]
any?		key, value	Boolean	Boolean	Boolean	$0 $1
assoc	key			Tuple[$0,$1]
chain	*enums		Enumerator[Tuple[$0,$1]]	Enumerator[Tuple[$0,$1]]
chunk		array	Enumerator[Tuple[$0,$1],Enumerator[Tuple[?,Array[Tuple[$0,$1]]]]]		Enumerator[Tuple[$block,Array[Tuple[$0,$1]]]]	Tuple[$0,$1]
chunk_while		elt_before, elt_after			Enumerator[Array[Tuple[$0,$1]]]	Tuple[$0,$1] Tuple[$0,$1]
clear			self
collect		element	Enumerator[Tuple[$0,$1],Array[?]]		Array[$block]	Tuple[$0,$1]
collect_concat		element	Enumerator[Tuple[$0,$1],Array[?]]		Array[$block]	Tuple[$0,$1]
compact			Hash[$0,$1]
compact!			self
compare_by_identity			self
compare_by_identity?			Boolean
count	[object]		Integer	Integer	Integer	Tuple[$0,$1]
cycle	n = nil	element	Enumerator[Tuple[$0,$1],NilClass]	Enumerator[Tuple[$0,$1],NilClass]	NilClass	Tuple[$0,$1]
deconstruct_keys	p1			self
default	[key]		$1	$1
default_proc			Proc
delete	key			$1	$block	$0
delete_if		key, value	Enumerator[Tuple[$0,$1],self]		self	$0 $1
detect	if_none_proc = nil	element	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Tuple[$0,$1]	Tuple[$0,$1]
dig	key, *identifiers			?
drop	n			Array[Tuple[$0,$1]]
drop_while		element	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]		Array[Tuple[$0,$1]]	Tuple[$0,$1]
each		key, value	Enumerator[Tuple[$0,$1],self]		self	Tuple[$0,$1]
each_cons	size	group		Enumerator[Array[Tuple[$0,$1]],self]	self	Array[Tuple[$0,$1]]
each_entry	*args	element	Enumerator[Tuple[$0,$1],self]		self	Tuple[$0,$1]
each_key		key	Enumerator[$0,self]		Hash[$0,$1]	$0
each_pair		key, value	Enumerator[Tuple[$0,$1],self]		self	Tuple[$0,$1]
each_slice	size	group		Enumerator[Array[Tuple[$0,$1]],self]	self	Array[Tuple[$0,$1]]
each_value		value	Enumerator[$1,self]		self	$1
each_with_index		element, index	Enumerator[Tuple[Tuple[$0,$1],Integer],self]		self	Tuple[$0,$1] Integer
each_with_object	memo	element, memo		Enumerator[Tuple[Tuple[$0,$1],$argument],$argument]	$argument	Tuple[$0,$1] $argument
empty?			Boolean
entries	*values		Array[Tuple[$0,$1]]
enum_for	*values	 	Enumerator[Tuple[$0,$1],self]	Enumerator[?,?]	Enumerator[?,?]
eql?	object			Boolean
except	*keys		Hash[$0,$1]	Hash[$0,$1]
fetch	key, [default]			$1	$1	$0
fetch_values	*keys		Array[$1]	Array[$1]	Array[$1]	$0
filter		key, value	Enumerator[Tuple[$0,$1],Hash[$0,$1]]		Hash[$0,$1]	$0 $1
filter!		element, other	Enumerator[Tuple[$0,$1],self]		self	$0 $1
filter_map		element	Enumerator[Tuple[$0,$1],Array[?]]		Array[$block]	Tuple[$0,$1]
find		key, value	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Tuple[$0,$1]	Tuple[$0,$1]
find_all		element	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]		Array[Tuple[$0,$1]]	Tuple[$0,$1]
find_index	[object]		Enumerator[Tuple[$0,$1],Integer]	Integer	Integer	Tuple[$0,$1]
first	[n]		Tuple[$0,$1]	Array[Tuple[$0,$1]]
flat_map		element	Enumerator		Array	Tuple[$0,$1]
flatten	depth = 1		Array[$0]	Array[$0]
grep	pattern			Array[Tuple[$0,$1]]	Array[$block]	Tuple[$0,$1]
grep_v	pattern			Array[Tuple[$0,$1]]	Array[$block]	Tuple[$0,$1]
group_by		element	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]		Hash[$block,Array[Tuple[$0,$1]]]	Tuple[$0,$1]
has_key?	key			Boolean
has_value?	value			Boolean
include?	key			Boolean
inject	[start]	result, element	?	?	?	$block Tuple[$0,$1]
invert			Hash[$1,$0]
keep_if		key, value	Enumerator[Tuple[$0,$1],self]		self	$0 $1
key	value			$0
key?	key			Boolean
keys			Array[$0]
lazy			Enumerator::Lazy[Tuple[$0,$1]]
length			Integer
map		key, value	Enumerator[Tuple[$0,$1],Array[?]]		Array[$block]	Tuple[$0,$1]
max	[count]		Tuple[$0,$1]	Array[Tuple[$0,$1]]	Tuple[$0,$1]	Tuple[$0,$1] Tuple[$0,$1]
max_by		key, value	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]	Tuple[$0,$1]	Tuple[$0,$1]
member?	value			Boolean
merge	*other_hashes		Hash[$0,$1]	Hash[$0,$1]	Hash[$0,$1]	$0 $1 ?
merge!	*values		self	self	self	$0 $1 $1
min	[count]		Tuple[$0,$1]	Array[Tuple[$0,$1]]	Tuple[$0,$1]	Tuple[$0,$1] Tuple[$0,$1]
min_by		key, value	Enumerator[Tuple[$0,$1],Tuple[$0,$1]]	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]	Tuple[$0,$1]	Tuple[$0,$1]
minmax			Tuple[Tuple[$0,$1],Tuple[$0,$1]]		Tuple[Tuple[$0,$1],Tuple[$0,$1]]	Tuple[$0,$1] Tuple[$0,$1]
minmax_by			Tuple[Tuple[$0,$1],Tuple[$0,$1]]		Tuple[Tuple[$0,$1],Tuple[$0,$1]]	Tuple[$0,$1]
none?		element	Boolean		Boolean	Tuple[$0,$1]
one?	[pattern]		Boolean		Boolean	Tuple[$0,$1]
partition		element	Enumerator[Tuple[$0,$1],Tuple[Array[Tuple[$0,$1]],Array[Tuple[$0,$1]]]]		Tuple[Array[Tuple[$0,$1]],Array[Tuple[$0,$1]]]	Tuple[$0,$1]
rassoc	value			Tuple[$0,$1]
reduce	[start]	result, element	?	?	?	$block Tuple[$0,$1]
rehash			self
reject		key, value	Enumerator[Tuple[$0,$1],Hash[$0,$1]]		Hash[$0,$1]	$0 $1
reject!		key, value	Enumerator[Tuple[$0,$1],self]		self	$0 $1
replace	value			self
reverse_each	*args	element	Enumerator[Tuple[$0,$1]]		?	Tuple[$0,$1]
select		key, value	Enumerator[Tuple[$0,$1],Hash[$0,$1]]		Hash[$0,$1]	$0 $1
select!		element, other	Enumerator[Tuple[$0,$1],self]		self	$0 $1
shift			Tuple[$0,$1]
size			Integer
slice	*keys		Hash[$0,$1]	Hash[$0,$1]
slice_after	[pattern]	elt		Enumerator[Array[Tuple[$0,$1]]]	Enumerator[Array[Tuple[$0,$1]]]	Tuple[$0,$1]
slice_before	[pattern]	elt		Enumerator[Array[Tuple[$0,$1]]]	Enumerator[Array[Tuple[$0,$1]]]	Tuple[$0,$1]
slice_when		elt_before, elt_after			Enumerator[Array[Tuple[$0,$1]]]	Tuple[$0,$1] Tuple[$0,$1]
sort			Array[Tuple[$0,$1]]		Array[Tuple[$0,$1]]	Tuple[$0,$1] Tuple[$0,$1]
sort_by		key, value	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]		Array[Tuple[$0,$1]]	Tuple[$0,$1]
store	key, value			$1
sum	[start]	key, value	?	$argument	$block	Tuple[$0,$1]
take	n			Array[Tuple[$0,$1]]
take_while		element	Enumerator[Tuple[$0,$1],Array[Tuple[$0,$1]]]		Array[Tuple[$0,$1]]	Tuple[$0,$1]
tally			Hash[Tuple[$0,$1],Integer]	Hash[Tuple[$0,$1],Integer]
to_a			Array[Tuple[$0,$1]]
to_enum	*values	 	Enumerator[Tuple[$0,$1],self]	Enumerator[?,?]	Enumerator[?,?]
to_h			self		Hash	$0 $1
to_hash			self
to_proc			?
to_set	*args		Set[Tuple[$0,$1]]		Set[$block]	Tuple[$0,$1]
transform_keys	[other_hash]	old_key	Enumerator[$0,Hash[?,$1]]		Hash[$block,$1]	$0
transform_keys!	[other_hash]	old_key	Enumerator[$0,self]		self	$0
transform_values		value	Enumerator[$1,Hash[$0,?]]		Hash[$0,$block]	$1
transform_values!		old_value	Enumerator[$1,self]		self	$1
uniq			Array[Tuple[$0,$1]]		Array[Tuple[$0,$1]]	Tuple[$0,$1]
update	*values		self	self	self	$0 $1 $1
value?	value			Boolean
values			Array[$1]
values_at	*keys		Array[$1]	Array[$1]
zip	*other_arrays			Array[Tuple[Tuple[$0,$1],?]]	NilClass	Tuple[Tuple[$0,$1],?]` },
"Hash.": { parent: `Object.`, methods: `[]	*values		Hash[?,?]	Hash[?,?]
new	[default]		Hash	Hash[?,$argument]	Hash	Hash[?,$block] ?
ruby2_keywords_hash	value
ruby2_keywords_hash?	value
try_convert	object			Hash[?,?]` },
"Range": { parent: `Object`, methods: `all?		element	Boolean		Boolean	$0
any?		element	Boolean		Boolean	$0
begin			$0
bsearch		obj	Enumerator[$0,$0]		$0	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
compact			Array[$0]
count	[object]		Integer	Integer	Integer	$0
cover?	object			Boolean
cycle	n = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
detect	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
drop	n			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each		element	Enumerator[$0,self]		self	$0
each_cons	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_slice	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index		element, index	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	memo	element, memo		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
end			$0
entries	*args		Array[$0]
enum_for	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
exclude_end?			Boolean
filter		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[n]		$0	Array[$0]
flat_map		element	Enumerator		Array	$0
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	object			Boolean
inject	[start]	result, element	$0	$0	?	$block $0
last	[n]		$0	Array[$0]
lazy			Enumerator::Lazy[$0]
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
max	[count]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	object			Boolean
min	[count]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
none?		element	Boolean		Boolean	$0
one?	[pattern]		Boolean		Boolean	$0
overlap?	range			Boolean
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
reduce	[start]	result, element	$0	$0	?	$block $0
reject		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
reverse_each		element	Enumerator[$0,self]		self	$0
select		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
size			Numeric
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
step	s = 1	element	Enumerator[$0,self]	Enumerator[$0,self]	self	$0
sum	[start]	element	$0	$argument	$block	$0
take	n			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally			Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_enum	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	$0
to_json	*args		String	String			json
to_set	*args		Set[$0]		Set[$block]	$0
uniq			Array[$0]		Array[$0]	$0
zip	*other_arrays			Array[Tuple[$0,?]]	NilClass	Tuple[$0,?]` },
"Range.": { parent: `Object.`, methods: `new	begin, end, exclude_end = false			Range[$argument]` },
"Set": { parent: `Object`, methods: `add	obj			self
add?	obj			self
all?		element	Boolean		Boolean	$0
any?		element	Boolean		Boolean	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
classify		o			Hash[$block,self]	$0
clear			self
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect!		o			self	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
compact			Array[$0]
compare_by_identity			self
compare_by_identity?			Boolean
count	[object]		Integer	Integer	Integer	$0
cycle	n = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
delete	obj			self
delete?	obj			self
delete_if		o			self	$0
detect	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
difference				self
disjoint?	set			Boolean
divide		o1, o2			Set[self]	$0 $0
drop	n			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each		o	Enumerator[$0,self]		self	$0
each_cons	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_slice	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index		element, index	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	memo	element, memo		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
empty?			Boolean
encode_with	coder						yaml
entries	*values		Array[$0]
enum_for	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
filter		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter!		o			self	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[n]		$0	Array[$0]
flat_map		element	Enumerator		Array	$0
flatten			Set[?]
flatten!			self
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	item			Boolean
init_with	coder						yaml
inject	[start]	result, element	$0	$0	?	$0 $0
intersect?	set			Boolean
intersection				self
join	separator = nil		String	String
keep_if		o			self	$0
lazy			Enumerator::Lazy[$0]
length			Integer
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
map!		o			self	$0
max	[count]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	[item]			Boolean
merge	*enums		self	self
min	[count]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
none?		element	Boolean		Boolean	$0
one?	[pattern]		Boolean		Boolean	$0
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
proper_subset?	set			Boolean
proper_superset?	set			Boolean
reduce	[start]	result, element	$0	$0	?	$0 $0
reject		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
reject!		o			self	$0
replace	enum			self
reset			self
reverse_each	*args	element	Enumerator[$0]		?	$0
select		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
select!		o			self	$0
size			Integer
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
subset?	set			Boolean
subtract	enum			self
sum	[start]	element	$0	$argument	$block	$0
superset?	set			Boolean
take	n			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally			Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_enum	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	$0
to_json	*args		String	String			json
to_set	*args		Set[$0]		Set[$block]	$0
union				self
uniq			Array[$0]		Array[$0]	$0
zip	*other_arrays			Array[Tuple[$0,?]]	NilClass	Tuple[$0,?]` },
"Set.": { parent: `Object.`, constants: `CoreSet	Set::CoreSet.`, methods: `[]	*values		Set[?]	Set[?]
new	[enum]		Set[?]	Set[?]	Set[$block]	?` },
"Enumerator": { parent: `Object`, methods: `all?		element	Boolean		Boolean	$0
any?		element	Boolean		Boolean	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
compact			Array[$0]
count	[object]		Integer	Integer	Integer	$0
cycle	n = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
detect	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
drop	n			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each	*appending_args		self		$1	$0
each_cons	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_slice	size	group		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index		element, index	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	memo	element, memo		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
entries	*args		Array[$0]
enum_for	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
feed				NilClass
filter		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[n]		$0	Array[$0]
flat_map		element	Enumerator		Array	$0
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	object			Boolean
inject	[start]	result, element	$0	$0	?	$block $0
lazy			Enumerator::Lazy[$0]
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
max	[count]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	object			Boolean
min	[count]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
next			$0
next_values			Array[$0]
none?		element	Boolean		Boolean	$0
one?	[pattern]		Boolean		Boolean	$0
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
peek			$0
peek_values			Array[$0]
reduce	[start]	result, element	$0	$0	?	$block $0
reject		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
reverse_each	*args	element	Enumerator[$0]		?	$0
rewind			self
select		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
size			Numeric
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
sum	[start]	element	$0	$argument	$block	$0
take	n			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally			Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_enum	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	$0
to_set	*args		Set[$0]		Set[$block]	$0
uniq			Array[$0]		Array[$0]	$0
with_index	[start]	element, index	Enumerator[Tuple[$0,Integer],$1]	Enumerator[Tuple[$0,Integer],$1]	$1	$0 Integer
with_object	object	element, other		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
zip	*other_arrays			Array[Tuple[$0,?]]	NilClass	Tuple[$0,?]` },
"Enumerator.": { parent: `Object.`, constants: `ArithmeticSequence	Enumerator::ArithmeticSequence.
Chain	Enumerator::Chain.
Generator	Enumerator::Generator.
Lazy	Enumerator::Lazy.
Producer	Enumerator::Producer.
Product	Enumerator::Product.
Yielder	Enumerator::Yielder.`, methods: `new	size = nil	yielder			Enumerator[?,$block]	Enumerator::Yielder
produce	initial = nil, size: nil	prev			Enumerator[$block,?]	$block
product	*enums		Enumerator[?]	Enumerator[?]` },
"Enumerator::Lazy": { parent: `Enumerator`, methods: `compact			Enumerator::Lazy[$0,$1]
eager
force	*args		Array[$0]` },
"Enumerator::Lazy.": { parent: `Enumerator.`, methods: `new	size = nil	yielder			Enumerator::Lazy[?,$block]	Enumerator::Yielder` },
"Struct": { parent: `Object`, methods: `[]	value			$0
all?	[pattern]		Boolean		Boolean	$0
any?	[pattern]		Boolean		Boolean	$0
chain	*enums		Enumerator[$0]	Enumerator[$0]
chunk		array	Enumerator[$0,Enumerator[Tuple[?,Array[$0]]]]		Enumerator[Tuple[$block,Array[$0]]]	$0
chunk_while		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
collect		element	Enumerator[$0,Array[?]]		Array[$block]	$0
collect_concat		element	Enumerator[$0,Array[?]]		Array[$block]	$0
compact			Array[$0]
count	[object]		Integer	Integer	Integer	$0
cycle	n = nil	element	Enumerator[$0,NilClass]	Enumerator[$0,NilClass]	NilClass	$0
deconstruct			Array[$0]
deconstruct_keys	array_of_names			Hash[?,$0]
detect	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
dig	name, *identifiers			$0
drop	n			Array[$0]
drop_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
each		value	Enumerator[$0,self]		self	$0
each_cons	n	element		Enumerator[Array[$0],self]	self	Array[$0]
each_entry	*args	element	Enumerator[$0,self]		self	$0
each_pair		element	Enumerator[Tuple[Symbol,$0],self]		self	Tuple[Symbol,$0]
each_slice	n	element		Enumerator[Array[$0],self]	self	Array[$0]
each_with_index	*args	element, i	Enumerator[Tuple[$0,Integer],self]		self	$0 Integer
each_with_object	object	element, other		Enumerator[Tuple[$0,$argument],$argument]	$argument	$0 $argument
entries	*values		Array[$0]
enum_for	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
filter		value	Enumerator[$0,Array[$0]]		Array[$0]	$0
filter_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
find	if_none_proc = nil	element	Enumerator[$0,$0]	Enumerator[$0,$0]	$0	$0
find_all		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
find_index	[object]		Enumerator[$0,Integer]	Integer	Integer	$0
first	[n]		$0	Array[$0]
flat_map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
grep	pattern			Array[$0]	Array[$block]	$0
grep_v	pattern			Array[$0]	Array[$block]	$0
group_by		element	Enumerator[$0,Array[$0]]		Hash[$block,Array[$0]]	$0
include?	object			Boolean
inject	initial_value, symbol			?	$block	$block $0
lazy			Enumerator::Lazy[$0]
length			Integer
map		element	Enumerator[$0,Array[?]]		Array[$block]	$0
max	[n]		$0	Array[$0]	$0	$0 $0
max_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
member?	object			Boolean
members			Array[Symbol]
min	[n]		$0	Array[$0]	$0	$0 $0
min_by	[n]	element	Enumerator[$0,$0]	Enumerator[$0,Array[$0]]	$0	$0
minmax			Tuple[$0,$0]		Tuple[$0,$0]	$0 $0
minmax_by			Tuple[$0,$0]		Tuple[$0,$0]	$0
none?	[pattern]		Boolean		Boolean	$0
one?	[pattern]		Boolean		Boolean	$0
partition		element	Enumerator[$0,Tuple[Array[$0],Array[$0]]]		Tuple[Array[$0],Array[$0]]	$0
reduce	initial_value, symbol			?	$block	$block $0
reject		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
reverse_each	*args	element	Enumerator[$0]		?	$0
select		value	Enumerator[$0,Array[$0]]		Array[$0]	$0
size			Integer
slice_after	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_before	[pattern]	elt		Enumerator[Array[$0]]	Enumerator[Array[$0]]	$0
slice_when		elt_before, elt_after			Enumerator[Array[$0]]	$0 $0
sort			Array[$0]		Array[$0]	$0 $0
sort_by		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
sum	initial_value = 0		$0	$0	?	$0
take	n			Array[$0]
take_while		element	Enumerator[$0,Array[$0]]		Array[$0]	$0
tally	hash = {}		Hash[$0,Integer]	Hash[$0,Integer]
to_a			Array[$0]
to_enum	*values	 	Enumerator[$0,self]	Enumerator[?,?]	Enumerator[?,?]
to_h			Hash[Symbol,$0]		Hash[$block,$block]	Symbol $0
to_json	*args		String	String			json
to_set	*args		Set[$0]		Set[$block]	$0
uniq			Array[$0]		Array[$0]	$0
values			Array[$0]
values_at	*integers		Array[$0]	Array[$0]
zip	*other_enums			Array[Tuple[$0,?]]	NilClass	Tuple[$0,?]` },
"Struct.": { parent: `Object.`, methods: `new	*field_names			?	?	?` },
"Data": { parent: `Object`, methods: `deconstruct			Array[?]
deconstruct_keys	array_of_names_or_nil		Hash[Symbol,?]	Hash[Symbol,?]
members			Array[Symbol]
to_h			Hash[Symbol,?]
with			self` },
"Data.": { parent: `Object.`, lacks: `new`, methods: `define	*field_names		?	?	?	?` },
"Proc": { parent: `Object`, methods: `[]	params,...		?	?
arity			Integer
binding			Binding
call	params,...		?	?
clone			self
curry	[arity]		Proc	Proc
lambda?			Boolean
parameters	lambda: nil		?
ruby2_keywords
source_location			Tuple[String,Integer]
to_proc			self
yield	params,...		?	?` },
"Proc.": { parent: `Object.`, methods: `new		 			Proc` },
"Method": { parent: `Object`, methods: `[]	args, ...		?	?
arity			Integer
box
call	args, ...		?	?
clone			self
curry	[arity]		Proc	Proc
eql?	other_meth			Boolean
name			Symbol
original_name			Symbol
owner			?
parameters			?
receiver			?
source_location			Tuple[String,Integer]
super_method			Method
to_proc			Proc
unbind			UnboundMethod` },
"Method.": { parent: `Object.`, lacks: `new` },
"Regexp": { parent: `Object`, methods: `casefold?			Boolean
encoding			Encoding
eql?	value			Boolean
fixed_encoding?			Boolean
match	string, offset = 0			MatchData	$block	MatchData
match?	string, offset = 0			Boolean
named_captures			Hash[String,Array[Integer]]
names			Array[String]
options			Integer
source			String
to_json	*args		String	String			json` },
"Regexp.": { parent: `Object.`, constants: `EXTENDED	Integer
FIXEDENCODING	Integer
IGNORECASE	Integer
MULTILINE	Integer
NOENCODING	Integer
TimeoutError	Regexp::TimeoutError.`, methods: `compile	string, options = 0, timeout: nil			Regexp
escape	string			String
last_match	[n]		MatchData	String
linear_time?	string, options = 0			Boolean
new	string, options = 0, timeout: nil			Regexp
quote	string			String
try_convert	object			Regexp
union	*patterns		Regexp	Regexp` },
"MatchData": { parent: `Object`, methods: `[]	*values			String
begin	n			Integer
bytebegin	n			Integer
byteend	n			Integer
byteoffset	n			Tuple[Integer,Integer]
captures			Array[String]
deconstruct			Array[String]
deconstruct_keys	array_of_names			Hash[Symbol,String]
end	n			Integer
eql?	value			Boolean
length			Integer
match	n			String
match_length	n			Integer
named_captures	symbolize_names: false		Hash[String,String]
names			Array[String]
offset	n			Tuple[Integer,Integer]
post_match			String
pre_match			String
regexp			Regexp
size			Integer
string			String
to_a			Array[String]
values_at	*indexes		Array[String]	Array[String]` },
"MatchData.": { parent: `Object.`, lacks: `allocate new` },
"Time": { parent: `Object`, methods: `asctime			String
between?	min, max			Boolean
ceil	ndigits = 0		Time	Time
clamp	min, max			?
ctime			String
day			Integer
deconstruct_keys	array_of_names_or_nil			Hash[Symbol,Integer]
dst?			Boolean
eql?	other_time			Boolean
floor	ndigits = 0		Time	Time
friday?			Boolean
getgm			Time
getlocal	zone = nil		Time	Time
getutc			Time
gmt?			Boolean
gmt_offset			Integer
gmtime			Time
gmtoff			Integer
hour			Integer
httpdate			String				time
isdst			Boolean
iso8601	fraction_digits = 0		String	String
localtime	[zone]		Time	Time
mday			Integer
min			Integer
mon			Integer
monday?			Boolean
month			Integer
nsec			Integer
rfc2822			String				time
rfc822			String				time
round	ndigits = 0		Time	Time
saturday?			Boolean
sec			Integer
strftime	format_string			String
subsec			Numeric
sunday?			Boolean
thursday?			Boolean
to_a			Tuple[Integer,Integer,Integer,Integer,Integer,Integer,Integer,Integer,Boolean,String]
to_date			Date				date
to_datetime			DateTime				date
to_f			Float
to_i			Integer
to_json	*args		String	String			json
to_r			Rational
to_time			Time				date
tuesday?			Boolean
tv_nsec			Integer
tv_sec			Integer
tv_usec			Integer
usec			Integer
utc			Time
utc?			Boolean
utc_offset			Integer
wday			Integer
wednesday?			Boolean
xmlschema	fraction_digits = 0		String	String
yday			Integer
year			Integer
zone			String` },
"Time.": { parent: `Object.`, methods: `at	time, subsec = false, unit = :microsecond, in: nil			Time
gm	sec, min, hour, mday, month, year, dummy, dummy, dummy, dummy			Time
httpdate	date			Time			time
iso8601	time			Time			time
local	sec, min, hour, mday, month, year, dummy, dummy, dummy, dummy			Time
mktime	sec, min, hour, mday, month, year, dummy, dummy, dummy, dummy			Time
new	year, [month], [day], [hour], [minute], [second]		Time	Time
now			Time
parse	date, now = self.now			Time	Time	Integer	time
rfc2822	date			Time			time
rfc822	date			Time			time
strptime	date, format, now = self.now			Time	Time	Integer	time
utc	sec, min, hour, mday, month, year, dummy, dummy, dummy, dummy			Time
xmlschema	time			Time			time
zone_offset	zone, year = nil			Integer			time` },
"IO": { parent: `Object`, methods: `advise	advice, offset = 0, len = 0			NilClass
all?	[pattern]		Boolean		Boolean	String
any?	[pattern]		Boolean		Boolean	String
autoclose?			Boolean
binmode			self
binmode?			Boolean
chain	*enums		Enumerator[String]	Enumerator[String]
chunk		array	Enumerator[String,Enumerator[Tuple[?,Array[String]]]]		Enumerator[Tuple[$block,Array[String]]]	String
chunk_while		elt_before, elt_after			Enumerator[Array[String]]	String String
close			NilClass
close_on_exec?			Boolean
close_read			NilClass
close_write			NilClass
closed?			Boolean
collect		element	Enumerator[String,Array[?]]		Array[$block]	String
collect_concat		element	Enumerator[String,Array[?]]		Array[$block]	String
compact			Array[String]
count	[object]		Integer	Integer	Integer	String
cycle	n = nil	element	Enumerator[String,NilClass]	Enumerator[String,NilClass]	NilClass	String
detect	if_none_proc = nil	element	Enumerator[String,String]	Enumerator[String,String]	String	String
drop	n			Array[String]
drop_while		element	Enumerator[String,Array[String]]		Array[String]	String
each	*values	element	Enumerator[String,self]	Enumerator[String,self]	self	String
each_byte		byte	Enumerator[Integer,self]		self	Integer
each_char		c	Enumerator[String,self]		self	String
each_codepoint		c	Enumerator[Integer,self]		self	Integer
each_cons	n	element		Enumerator[Array[String],self]	self	Array[String]
each_entry	*args	element	Enumerator[String,self]		self	String
each_line	*values	element	Enumerator[String,self]	Enumerator[String,self]	self	String
each_slice	n	element		Enumerator[Array[String],self]	self	Array[String]
each_with_index	*args	element, i	Enumerator[Tuple[String,Integer],self]		self	String Integer
each_with_object	object	element, other		Enumerator[Tuple[String,$argument],$argument]	$argument	String $argument
entries	*args		Array[String]
enum_for	*values	 	Enumerator[String,self]	Enumerator[?,?]	Enumerator[?,?]
eof			Boolean
eof?			Boolean
external_encoding
fdatasync			Integer
fileno			Integer
filter		element	Enumerator[String,Array[String]]		Array[String]	String
filter_map		element	Enumerator[String,Array[?]]		Array[$block]	String
find	if_none_proc = nil	element	Enumerator[String,String]	Enumerator[String,String]	String	String
find_all		element	Enumerator[String,Array[String]]		Array[String]	String
find_index	[object]		Enumerator[String,Integer]	Integer	Integer	String
first	[n]		String	Array[String]
flat_map		element	Enumerator[String,Array[?]]		Array[$block]	String
flush			self
fsync			Integer
getbyte			Integer
getc			String
gets	sep, limit, chomp: false		String	String
grep	pattern			Array[String]	Array[$block]	String
grep_v	pattern			Array[String]	Array[$block]	String
group_by		element	Enumerator[String,Array[String]]		Hash[$block,Array[String]]	String
include?	object			Boolean
inject	initial_value, symbol			?	$block	$block String
internal_encoding			Encoding
isatty			Boolean
lazy			Enumerator::Lazy[String]
lineno			Integer
map		element	Enumerator[String,Array[?]]		Array[$block]	String
max	[n]		String	Array[String]	String	String String
max_by	[n]	element	Enumerator[String,String]	Enumerator[String,Array[String]]	String	String
member?	object			Boolean
min	[n]		String	Array[String]	String	String String
min_by	[n]	element	Enumerator[String,String]	Enumerator[String,Array[String]]	String	String
minmax			Tuple[String,String]		Tuple[String,String]	String String
minmax_by			Tuple[String,String]		Tuple[String,String]	String
none?	[pattern]		Boolean		Boolean	String
one?	[pattern]		Boolean		Boolean	String
partition		element	Enumerator[String,Tuple[Array[String],Array[String]]]		Tuple[Array[String],Array[String]]	String
path			String
pos			Integer
pread	*values
print	*objects		NilClass	NilClass
printf	format_string, *objects			NilClass
putc	object			?
puts	*objects		NilClass	NilClass
pwrite	value, value
read	maxlen = nil, out_string = nil		String	String
read_nonblock	maxlen, outbuf, [options]			String
readbyte			Integer
readchar			String
readline	sep, limit, chomp: false		String	String
readlines	sep, limit, chomp: false		Array[String]	Array[String]
readpartial	maxlen, out_string			String
reduce	initial_value, symbol			?	$block	$block String
reject		element	Enumerator[String,Array[String]]		Array[String]	String
reopen	path, mode = 'r'			IO
reverse_each	*args	element	Enumerator[String]		?	String
rewind			Integer
seek	offset, whence = IO::SEEK_SET			Integer
select		element	Enumerator[String,Array[String]]		Array[String]	String
set_encoding	ext_enc, int_enc		self	self
set_encoding_by_bom			Encoding
slice_after	[pattern]	elt		Enumerator[Array[String]]	Enumerator[Array[String]]	String
slice_before	[pattern]	elt		Enumerator[Array[String]]	Enumerator[Array[String]]	String
slice_when		elt_before, elt_after			Enumerator[Array[String]]	String String
sort			Array[String]		Array[String]	String String
sort_by		element	Enumerator[String,Array[String]]		Array[String]	String
stat			File::Stat
sum	initial_value = 0		?	?	?	String
sync			Boolean
sysread	maxlen, out_string			String
sysseek	offset, whence = IO::SEEK_SET			Integer
syswrite	object			Integer
take	n			Array[String]
take_while		element	Enumerator[String,Array[String]]		Array[String]	String
tally	hash = {}		Hash[String,Integer]	Hash[String,Integer]
tell			Integer
to_a	*args		Array[String]
to_enum	*values	 	Enumerator[String,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	String
to_i			Integer
to_io			self
to_path
to_set	*args		Set[String]		Set[$block]	String
tty?			Boolean
ungetbyte	integer			NilClass
ungetc	integer			NilClass
uniq			Array[String]		Array[String]	String
write	*objects		Integer	Integer
write_nonblock	string, [options]			Integer
zip	*other_enums			Array[Tuple[String,?]]	NilClass	Tuple[String,?]` },
"IO.": { parent: `Object.`, constants: `Buffer	IO::Buffer.
EAGAINWaitReadable	IO::EAGAINWaitReadable.
EAGAINWaitWritable	IO::EAGAINWaitWritable.
EINPROGRESSWaitReadable	IO::EINPROGRESSWaitReadable.
EINPROGRESSWaitWritable	IO::EINPROGRESSWaitWritable.
EWOULDBLOCKWaitReadable	IO::EAGAINWaitReadable.
EWOULDBLOCKWaitWritable	IO::EAGAINWaitWritable.
PRIORITY	Integer
READABLE	Integer
SEEK_CUR	Integer
SEEK_END	Integer
SEEK_SET	Integer
TimeoutError	IO::TimeoutError.
WRITABLE	Integer
WaitReadable	IO::WaitReadable.
WaitWritable	IO::WaitWritable.`, methods: `binread	path, length = nil, offset = 0			String
binwrite	path, string, offset = 0			Integer
copy_stream	src, dst, src_length = nil, src_offset = 0			Integer
for_fd	fd, mode = 'r'			IO
foreach	path, sep, limit	line		Enumerator[String,NilClass]	NilClass	String
new	fd, mode = 'r'			IO
open	fd, mode = 'r'			IO	$block	IO
read	path, length = nil, offset = 0			String
readlines	path, sep, limit			Array[String]
sysopen	path, mode = 'r', perm = 0666			Integer
try_convert	object			IO
write	path, data, offset = 0			Integer` },
"File": { parent: `IO`, methods: `atime			Time
chmod	mode_int			Integer
chown	owner_int, group_int			Integer
ctime			Time
lstat			File::Stat
mtime			Time
size			Integer
to_path			String
truncate	integer			Integer` },
"File.": { parent: `IO.`, constants: `ALT_SEPARATOR	NilClass
Constants	File::Constants.
PATH_SEPARATOR	String
SEPARATOR	String
Separator	String
Stat	File::Stat.`, methods: `absolute_path	file_name, [dir_string]			String
absolute_path?	file_name			Boolean
atime	file_name			Time
basename	file_name, [suffix]			String
blockdev?	filepath			Boolean
chardev?	filepath			Boolean
chmod	mode_int, file_name, ...			Integer
chown	owner_int, group_int, file_name, ...			Integer
ctime	file_name			Time
delete	file_name, ...		Integer	Integer
directory?	path			Boolean
dirname	file_name, level = 1			String
empty?	file_name			Boolean
executable?	file_name			Boolean
executable_real?	file_name			Boolean
exist?	path			Boolean
expand_path	file_name, [dir_string]			String
extname	path			String
file?	file			Boolean
fnmatch	pattern, path, [flags]			Boolean
fnmatch?	pattern, path, [flags]			Boolean
for_fd	path, mode = 'r', perm = 0666			File
foreach	path	line		Enumerator[String,NilClass]	NilClass	String
ftype	file_name			String
grpowned?	file_name			Boolean
identical?	file_1, file_2			Boolean
join	string, ...		String	String
link	old_name, new_name			Integer
lstat	filepath			File::Stat
lutime	atime, mtime, file_name, ...			Integer
mtime	file_name			Time
new	path, mode = 'r', perm = 0666			File
open	path, [mode]	file		File	$block	File
owned?	file_name			Boolean
path	path			String
pipe?	filepath			Boolean
read	path			String
readable?	file_name			Boolean
readable_real?	file_name			Boolean
readlines	path, [chomp: true]			Array[String]
readlink	link_name			String
realdirpath	pathname, [dir_string]			String
realpath	pathname, [dir_string]			String
rename	old_name, new_name			Integer
setgid?	file_name			Boolean
setuid?	file_name			Boolean
size	file_name			Integer
size?	file_name			Integer
socket?	filepath			Boolean
split	file_name			Tuple[String,String]
stat	filepath			File::Stat
sticky?	file_name			Boolean
symlink	old_name, new_name			Integer
symlink?	filepath			Boolean
truncate	file_name, integer			Integer
umask	[integer]		Integer	Integer
unlink	file_name, ...		Integer	Integer
utime	atime, mtime, file_name, ...			Integer
world_readable?	file_name			Integer
world_writable?	file_name			Integer
writable?	file_name			Boolean
writable_real?	file_name			Boolean
write	path, text			Integer
zero?	file_name			Boolean` },
"Dir": { parent: `Object`, methods: `all?	[pattern]		Boolean		Boolean	String
any?	[pattern]		Boolean		Boolean	String
chain	*enums		Enumerator[String]	Enumerator[String]
chdir			Integer		$block
children			Array[String]
chunk		array	Enumerator[String,Enumerator[Tuple[?,Array[String]]]]		Enumerator[Tuple[$block,Array[String]]]	String
chunk_while		elt_before, elt_after			Enumerator[Array[String]]	String String
close			NilClass
collect		element	Enumerator[String,Array[?]]		Array[$block]	String
collect_concat		element	Enumerator[String,Array[?]]		Array[$block]	String
compact			Array[String]
count	[object]		Integer	Integer	Integer	String
cycle	n = nil	element	Enumerator[String,NilClass]	Enumerator[String,NilClass]	NilClass	String
detect	if_none_proc = nil	element	Enumerator[String,String]	Enumerator[String,String]	String	String
drop	n			Array[String]
drop_while		element	Enumerator[String,Array[String]]		Array[String]	String
each		entry_name	Enumerator[String,self]		self	String
each_child		entry_name	Enumerator[String,self]		self	String
each_cons	n	element		Enumerator[Array[String],self]	self	Array[String]
each_entry	*args	element	Enumerator[String,self]		self	String
each_slice	n	element		Enumerator[Array[String],self]	self	Array[String]
each_with_index	*args	element, i	Enumerator[Tuple[String,Integer],self]		self	String Integer
each_with_object	object	element, other		Enumerator[Tuple[String,$argument],$argument]	$argument	String $argument
entries	*args		Array[String]
enum_for	*values	 	Enumerator[String,self]	Enumerator[?,?]	Enumerator[?,?]
fileno			Integer
filter		element	Enumerator[String,Array[String]]		Array[String]	String
filter_map		element	Enumerator[String,Array[?]]		Array[$block]	String
find	if_none_proc = nil	element	Enumerator[String,String]	Enumerator[String,String]	String	String
find_all		element	Enumerator[String,Array[String]]		Array[String]	String
find_index	[object]		Enumerator[String,Integer]	Integer	Integer	String
first	[n]		String	Array[String]
flat_map		element	Enumerator[String,Array[?]]		Array[$block]	String
grep	pattern			Array[String]	Array[$block]	String
grep_v	pattern			Array[String]	Array[$block]	String
group_by		element	Enumerator[String,Array[String]]		Hash[$block,Array[String]]	String
include?	object			Boolean
inject	initial_value, symbol			?	$block	$block String
lazy			Enumerator::Lazy[String]
map		element	Enumerator[String,Array[?]]		Array[$block]	String
max	[n]		String	Array[String]	String	String String
max_by	[n]	element	Enumerator[String,String]	Enumerator[String,Array[String]]	String	String
member?	object			Boolean
min	[n]		String	Array[String]	String	String String
min_by	[n]	element	Enumerator[String,String]	Enumerator[String,Array[String]]	String	String
minmax			Tuple[String,String]		Tuple[String,String]	String String
minmax_by			Tuple[String,String]		Tuple[String,String]	String
none?	[pattern]		Boolean		Boolean	String
one?	[pattern]		Boolean		Boolean	String
partition		element	Enumerator[String,Tuple[Array[String],Array[String]]]		Tuple[Array[String],Array[String]]	String
path			String
pos			Integer
read			String
reduce	initial_value, symbol			?	$block	$block String
reject		element	Enumerator[String,Array[String]]		Array[String]	String
reverse_each	*args	element	Enumerator[String]		?	String
rewind			self
seek	position			self
select		element	Enumerator[String,Array[String]]		Array[String]	String
slice_after	[pattern]	elt		Enumerator[Array[String]]	Enumerator[Array[String]]	String
slice_before	[pattern]	elt		Enumerator[Array[String]]	Enumerator[Array[String]]	String
slice_when		elt_before, elt_after			Enumerator[Array[String]]	String String
sort			Array[String]		Array[String]	String String
sort_by		element	Enumerator[String,Array[String]]		Array[String]	String
sum	initial_value = 0		?	?	?	String
take	n			Array[String]
take_while		element	Enumerator[String,Array[String]]		Array[String]	String
tally	hash = {}		Hash[String,Integer]	Hash[String,Integer]
tell			Integer
to_a	*args		Array[String]
to_enum	*values	 	Enumerator[String,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	String
to_path			String
to_set	*args		Set[String]		Set[$block]	String
uniq			Array[String]		Array[String]	String
zip	*other_enums			Array[Tuple[String,?]]	NilClass	Tuple[String,?]` },
"Dir.": { parent: `Object.`, methods: `[]	*args		Array[String]	Array[String]
chdir	[new_dirpath]		Integer	Integer	$block	String
children	dirpath, encoding: 'UTF-8'			Array[String]
delete	dirpath			Integer
each_child	dirpath, encoding: 'UTF-8'	entry_name		Enumerator[String,NilClass]	NilClass	String
empty?	dirpath			Boolean
entries	dirname, encoding: 'UTF-8'			Array[String]
exist?	dirpath			Boolean
for_fd	fd			Dir
foreach	dirpath, encoding: 'UTF-8'	entry_name		Enumerator[String,NilClass]	NilClass	String
getwd			String
glob	patterns, flags: 0, base: nil, sort: true			Array[String]	NilClass	String
home	user_name = nil		String	String
mkdir	dirpath, permissions = 0775			Integer
new	dirpath, encoding: nil			Dir
open	dirpath, encoding: nil			Dir	$block	Dir
pwd			String
rmdir	dirpath			Integer
unlink	dirpath			Integer` },
"Pathname": { parent: `Object`, methods: `absolute?			Boolean
ascend		self	Enumerator[Pathname,NilClass]		NilClass	Pathname
atime			Time
basename	...		Pathname	Pathname
binread	...		String	String
binwrite	...			Integer
birthtime			Time
blockdev?			Boolean
chardev?			Boolean
children	with_directory = true		Array[Pathname]	Array[Pathname]
chmod	mode			Integer
chown	owner, group			Integer
cleanpath	consider_symlink = false		Pathname	Pathname
ctime			Time
delete			Integer
descend		v	Enumerator[Pathname,NilClass]		NilClass	Pathname
directory?			Boolean
dirname			Pathname
each_child	with_directory = true	element	Enumerator[Pathname,Array[Pathname]]	Enumerator[Pathname,Array[Pathname]]	Array[Pathname]	Pathname
each_entry		pathname			NilClass	Pathname
each_filename		filename	Enumerator[String,NilClass]		NilClass	String
each_line	...	line	Enumerator[String,NilClass]	Enumerator[String,NilClass]	NilClass	String
empty?			Boolean
entries			Array[Pathname]
executable?			Boolean
executable_real?			Boolean
exist?			Boolean
expand_path	...		Pathname	Pathname
extname			String
file?			Boolean
find	ignore_error: true	pathname	Enumerator[Pathname,NilClass]		NilClass	Pathname	pathname
fnmatch	pattern, ...			Boolean
fnmatch?	pattern, ...			Boolean
freeze			Pathname
ftype			String
glob	*args			Array[Pathname]	NilClass	Pathname
grpowned?			Boolean
join	*args		Pathname	Pathname
lchmod	mode			Integer
lchown	owner, group			Integer
lstat			File::Stat
lutime	atime, mtime			Integer
make_link	old			Integer
make_symlink	old			Integer
mkdir	...		Integer	Integer
mkpath	mode: nil		self
mountpoint?			Boolean
mtime			Time
open	...		File	File	$block	File
opendir			Dir		$block	Dir
owned?			Boolean
parent			Pathname
pipe?			Boolean
read	...		String	String
readable?			Boolean
readable_real?			Boolean
readlines	...		Array[String]	Array[String]
readlink			?
realdirpath	...		Pathname	Pathname
realpath	...		Pathname	Pathname
relative?			Boolean
relative_path_from	base_directory			Pathname
rename	to			Integer
rmdir			Integer
rmtree	noop: nil, verbose: nil, secure: nil		self				pathname
root?			Boolean
setgid?			Boolean
setuid?			Boolean
size			Integer
size?			Integer
socket?			?
split			Tuple[Pathname,Pathname]
stat			File::Stat
sticky?			?
sub	*args			Pathname	Pathname	String
sub_ext	repl			Pathname
symlink?			?
sysopen	...		Integer	Integer
to_path			String
truncate	length			Integer
unlink			Integer
utime	atime, mtime			Integer
world_readable?			Integer
world_writable?			Integer
writable?			Boolean
writable_real?			Boolean
write	...			Integer
zero?			Boolean` },
"Pathname.": { parent: `Object.`, constants: `SEPARATOR_PAT	Regexp
VERSION	String`, methods: `getwd			Pathname
glob	*args			Array[Pathname]	NilClass	Pathname
mktmpdir							pathname
new	path			Pathname
pwd			Pathname` },
"Math": {  },
"Math.": { parent: `Module`, constants: `DomainError	Math::DomainError.
E	Float
PI	Float`, methods: `acos	x			Float
acosh	x			Float
asin	x			Float
asinh	x			Float
atan	x			Float
atan2	y, x			Float
atanh	x			Float
cbrt	x			Float
cos	x			Float
cosh	x			Float
erf	x			Float
erfc	x			Float
exp	x			Float
expm1	x			Float
frexp	x			Tuple[Float,Integer]
gamma	x			Float
hypot	a, b			Float
ldexp	fraction, exponent			Float
lgamma	x			Tuple[Float,Integer]
log	x, base = Math::E			Float
log10	x			Float
log1p	x			Float
log2	x			Float
sin	x			Float
sinh	x			Float
sqrt	x			Float
tan	x			Float
tanh	x			Float` },
"Random": { parent: `Object`, methods: `alphanumeric	[n]						securerandom
base64	n = nil		String	String			securerandom
bytes	size			String
hex	n = nil		String	String			securerandom
rand	[max]		Float	Integer
random_bytes	[n]		String	String			securerandom
random_number	[max]		Float	Float
seed			Integer
urlsafe_base64	n = nil, padding = false		String	String			securerandom
uuid			String				securerandom
uuid_v4							securerandom
uuid_v7							securerandom` },
"Random.": { parent: `Object.`, constants: `Base	Random::Base.
Formatter	Random::Formatter.`, methods: `alphanumeric	[n]						securerandom
base64	n = nil		String	String			securerandom
bytes	size			String
hex	n = nil		String	String			securerandom
new	seed = Random.new_seed		Random	Random
new_seed			Integer
rand	[max]		Float	Integer
random_bytes	[n]		String	String			securerandom
random_number	[max]		Float	Float
seed
srand	number = Random.new_seed		Integer	Integer
urandom	size			String
urlsafe_base64	n = nil, padding = false		String	String			securerandom
uuid			String				securerandom
uuid_v4							securerandom
uuid_v7							securerandom` },
"Fiber": { parent: `Object`, methods: `alive?			Boolean
backtrace	start, count		Array[String]	Array[String]
backtrace_locations	start, count		Array[Thread::Backtrace::Location]	Array[Thread::Backtrace::Location]
blocking?			Boolean
inspect			?
kill			NilClass
raise	exception, [string], [array]		?	?
resume	args, ...		?	?
storage			Hash[?,?]
to_s			?
transfer	args, ...		?	?` },
"Fiber.": { parent: `Object.`, methods: `[]	value			?
blocking
blocking?			?
current			Fiber
new	blocking: false, storage: true	 			Fiber
yield	args, ...		?	?` },
"Thread": { parent: `Object`, methods: `[]	value			?
abort_on_exception			Boolean
add_trace_func	proc			?
alive?			Boolean
backtrace			Array[?]	Array[?]
backtrace_locations	*args		Array[?]	Array[?]
exit			Thread
fetch	sym, default		?	?
group			ThreadGroup
join	[limit]		Thread	Thread
key?	sym			Boolean
keys			Array[Symbol]
kill			Thread
name			String
pending_interrupt?	error = nil		Boolean	Boolean
priority			Integer
raise	exception, [string], [array]		NilClass	NilClass
report_on_exception			Boolean
run			Thread
status			?
stop?			Boolean
terminate			Thread
thread_variable?	key			Boolean
thread_variable_get	key			?
thread_variable_set	key, value			?
thread_variables			Array[Symbol]
value			?
wakeup			Thread` },
"Thread.": { parent: `Object.`, constants: `Backtrace	Thread::Backtrace.
ConditionVariable	Thread::ConditionVariable.
Mutex	Thread::Mutex.
Queue	Thread::Queue.
SizedQueue	Thread::SizedQueue.`, methods: `abort_on_exception			?
current			Thread
each_caller_location	...	loc			NilClass	Thread::Backtrace::Location
exit			?
handle_interrupt	hash			?
ignore_deadlock
kill	thread			?
list			?
main			Thread
new	*args	args			Thread
pass			?
pending_interrupt?	error = nil		Boolean	Boolean
report_on_exception			?
start	[args]*	args			Thread
stop			?` },
"Mutex": { parent: `Object`, methods: `lock			self
locked?			Boolean
owned?			Boolean
sleep	secs = nil		?	?
synchronize		 			$block
try_lock			Boolean
unlock			self` },
"Mutex.": { parent: `Object.`, methods: `new			Thread::Mutex` },
"Queue": { parent: `Object`, methods: `clear			?
close			self
closed?			Boolean
deq	non_block = false, timeout: nil		$0	$0
empty?			Boolean
enq	object			?
freeze			?
length			Integer
marshal_dump
num_waiting			Integer
pop	non_block = false, timeout: nil		$0	$0
push	object			?
shift	non_block = false, timeout: nil		$0	$0
size			Integer` },
"Queue.": { parent: `Object.`, methods: `new			Thread::Queue[?]` },
"Marshal": {  },
"Marshal.": { parent: `Module`, constants: `MAJOR_VERSION	Integer
MINOR_VERSION	Integer`, methods: `dump	obj, [anIO] , limit = -1			?
load	source, proc = nil, freeze: false			?
restore	source, proc = nil, freeze: false			?` },
"Exception": { parent: `Object`, methods: `backtrace			Array[String]
backtrace_locations			Array[Thread::Backtrace::Location]
cause			Exception
detailed_message	highlight: false		String
exception	message = nil		self	self
full_message	highlight: true, order: :top		String
message			String
set_backtrace	value			Array[String]
to_json	*args		String	String			json` },
"Exception.": { parent: `Object.`, methods: `exception	message = nil		Exception	Exception
new	message = nil		Exception	Exception
to_tty?			Boolean` },
"NoMemoryError": { parent: `Exception` },
"NoMemoryError.": { parent: `Exception.`, methods: `exception	message = nil		NoMemoryError	NoMemoryError
new	message = nil		NoMemoryError	NoMemoryError` },
"ScriptError": { parent: `Exception` },
"ScriptError.": { parent: `Exception.`, methods: `exception	message = nil		ScriptError	ScriptError
new	message = nil		ScriptError	ScriptError` },
"SecurityError": { parent: `Exception` },
"SecurityError.": { parent: `Exception.`, methods: `exception	message = nil		SecurityError	SecurityError
new	message = nil		SecurityError	SecurityError` },
"StandardError": { parent: `Exception` },
"StandardError.": { parent: `Exception.`, methods: `exception	message = nil		StandardError	StandardError
new	message = nil		StandardError	StandardError` },
"SystemExit": { parent: `Exception`, methods: `status			Integer
success?			Boolean` },
"SystemExit.": { parent: `Exception.`, methods: `exception	message = nil		SystemExit	SystemExit
new	status, msg		SystemExit	SystemExit` },
"SystemStackError": { parent: `Exception` },
"SystemStackError.": { parent: `Exception.`, methods: `exception	message = nil		SystemStackError	SystemStackError
new	message = nil		SystemStackError	SystemStackError` },
"ArgumentError": { parent: `StandardError` },
"ArgumentError.": { parent: `StandardError.`, methods: `exception	message = nil		ArgumentError	ArgumentError
new	message = nil		ArgumentError	ArgumentError` },
"EncodingError": { parent: `StandardError` },
"EncodingError.": { parent: `StandardError.`, methods: `exception	message = nil		EncodingError	EncodingError
new	message = nil		EncodingError	EncodingError` },
"FiberError": { parent: `StandardError` },
"FiberError.": { parent: `StandardError.`, methods: `exception	message = nil		FiberError	FiberError
new	message = nil		FiberError	FiberError` },
"IOError": { parent: `StandardError` },
"IOError.": { parent: `StandardError.`, methods: `exception	message = nil		IOError	IOError
new	message = nil		IOError	IOError` },
"IndexError": { parent: `StandardError` },
"IndexError.": { parent: `StandardError.`, methods: `exception	message = nil		IndexError	IndexError
new	message = nil		IndexError	IndexError` },
"LoadError": { parent: `ScriptError`, methods: `path			String` },
"LoadError.": { parent: `ScriptError.`, methods: `exception	message = nil		LoadError	LoadError
new	message = nil		LoadError	LoadError` },
"LocalJumpError": { parent: `StandardError`, methods: `exit_value			?
reason			Symbol` },
"LocalJumpError.": { parent: `StandardError.`, methods: `exception	message = nil		LocalJumpError	LocalJumpError
new	message = nil		LocalJumpError	LocalJumpError` },
"NameError": { parent: `StandardError`, methods: `instance_variable_set	symbol, obj			$0
local_variables			Array[Symbol]
name			String
receiver			$0
then		element	Enumerator[self,?]		$0	self
yield_self		element	Enumerator[self,?]		$0	self` },
"NameError.": { parent: `StandardError.`, methods: `exception	message = nil		NameError	NameError
new	msg = nil, name = nil, receiver: nil		NameError[?]	NameError[?]` },
"NoMatchingPatternError": { parent: `StandardError` },
"NoMatchingPatternError.": { parent: `StandardError.`, methods: `exception	message = nil		NoMatchingPatternError	NoMatchingPatternError
new	message = nil		NoMatchingPatternError	NoMatchingPatternError` },
"NotImplementedError": { parent: `ScriptError` },
"NotImplementedError.": { parent: `ScriptError.`, methods: `exception	message = nil		NotImplementedError	NotImplementedError
new	message = nil		NotImplementedError	NotImplementedError` },
"RangeError": { parent: `StandardError` },
"RangeError.": { parent: `StandardError.`, methods: `exception	message = nil		RangeError	RangeError
new	message = nil		RangeError	RangeError` },
"RegexpError": { parent: `StandardError` },
"RegexpError.": { parent: `StandardError.`, methods: `exception	message = nil		RegexpError	RegexpError
new	message = nil		RegexpError	RegexpError` },
"RuntimeError": { parent: `StandardError` },
"RuntimeError.": { parent: `StandardError.`, methods: `exception	message = nil		RuntimeError	RuntimeError
new	message = nil		RuntimeError	RuntimeError` },
"SyntaxError": { parent: `ScriptError`, methods: `path			String` },
"SyntaxError.": { parent: `ScriptError.`, methods: `exception	message = nil		SyntaxError	SyntaxError
new	[msg]		SyntaxError	SyntaxError` },
"SystemCallError": { parent: `StandardError`, methods: `errno			Integer` },
"SystemCallError.": { parent: `StandardError.`, methods: `exception	message = nil		SystemCallError	SystemCallError
new	msg, errno = nil, func = nil			SystemCallError` },
"TypeError": { parent: `StandardError` },
"TypeError.": { parent: `StandardError.`, methods: `exception	message = nil		TypeError	TypeError
new	message = nil		TypeError	TypeError` },
"ZeroDivisionError": { parent: `StandardError` },
"ZeroDivisionError.": { parent: `StandardError.`, methods: `exception	message = nil		ZeroDivisionError	ZeroDivisionError
new	message = nil		ZeroDivisionError	ZeroDivisionError` },
"EOFError": { parent: `IOError` },
"EOFError.": { parent: `IOError.`, methods: `exception	message = nil		EOFError	EOFError
new	message = nil		EOFError	EOFError` },
"FloatDomainError": { parent: `RangeError` },
"FloatDomainError.": { parent: `RangeError.`, methods: `exception	message = nil		FloatDomainError	FloatDomainError
new	message = nil		FloatDomainError	FloatDomainError` },
"FrozenError": { parent: `RuntimeError`, methods: `instance_variable_set	symbol, obj			$0
receiver			$0
then		element	Enumerator[self,?]		$0	self
yield_self		element	Enumerator[self,?]		$0	self` },
"FrozenError.": { parent: `RuntimeError.`, methods: `exception	message = nil		FrozenError	FrozenError
new	msg = nil, receiver: nil		FrozenError[?]	FrozenError[?]` },
"KeyError": { parent: `IndexError`, methods: `key			$0
receiver			$1` },
"KeyError.": { parent: `IndexError.`, methods: `exception	message = nil		KeyError	KeyError
new	message = nil, receiver: nil, key: nil		KeyError[?,?]	KeyError[?,?]` },
"NoMatchingPatternKeyError": { parent: `NoMatchingPatternError`, methods: `key			$1
matchee			$0` },
"NoMatchingPatternKeyError.": { parent: `NoMatchingPatternError.`, methods: `exception	message = nil		NoMatchingPatternKeyError	NoMatchingPatternKeyError
new	message = nil, matchee: nil, key: nil		NoMatchingPatternKeyError[?,?]	NoMatchingPatternKeyError[?,?]` },
"NoMethodError": { parent: `NameError`, methods: `args			Array[?]
private_call?			Boolean` },
"NoMethodError.": { parent: `NameError.`, methods: `exception	message = nil		NoMethodError	NoMethodError
new	msg = nil, name = nil, args = nil, private = false, receiver: nil		NoMethodError[?]	NoMethodError[?]` },
"StopIteration": { parent: `IndexError`, methods: `result			?` },
"StopIteration.": { parent: `IndexError.`, methods: `exception	message = nil		StopIteration	StopIteration
new	message = nil		StopIteration	StopIteration` },
"UncaughtThrowError": { parent: `ArgumentError`, methods: `tag			?
value			?` },
"UncaughtThrowError.": { parent: `ArgumentError.`, methods: `exception	message = nil		UncaughtThrowError	UncaughtThrowError
new	*args			UncaughtThrowError` },
"main": { methods: `Array	object			Array
Complex	real, imag = 0, exception: true			Complex
Float	value			Float
Hash	object			Hash[?,?]
Integer	value, [base]			Integer
Pathname	path			Pathname
Rational	x, y, exception: true			Rational
String	object			String
abort	msg = nil		?	?
at_exit		 			Proc
autoload	const, filename			NilClass
autoload?	name, inherit = true			String
binding			Binding
block_given?			Boolean
caller	start = 1, length = nil		Array[String]	Array[String]
caller_locations	start = 1, length = nil		Array[Thread::Backtrace::Location]	Array[Thread::Backtrace::Location]
catch	[tag]	tag			?	$argument
eval	string, [binding], [filename], [lineno]			?
exit	[status]		?	?
fail	*values		?	?
format	template, *values			String
gets			String	String
global_variables			Array[Symbol]
lambda		 			Proc
load	filename, wrap = false			Boolean
local_variables			Array[Symbol]
loop		 	Enumerator[NilClass,?]		?
open	path, mode = 'r', perm = 0666			IO	$block	IO
p	*values		NilClass	$argument
pp	*values		NilClass	$argument
print	*values		NilClass	NilClass
printf	template, *values		NilClass	NilClass
proc		 			Proc
putc	int			$argument
puts	*values		NilClass	NilClass
raise	[error_class], message		?	?
rand	[limit or range]		Float	Integer
readline	sep, limit, chomp: false		String	String
readlines	sep, limit, chomp: false		Array[String]	Array[String]
require	library			Boolean
require_relative	file			Boolean
sleep	seconds		?	?
sprintf	template, *values			String
srand	number = Random.new_seed		Integer	Integer
throw	tag, [obj]			?
warn	*msgs, uplevel: nil, category: nil		NilClass	NilClass` },
"Module#body": { methods: `alias_method	new_name, old_name			Symbol
attr_accessor	symbol, ...		Array[Symbol]	Array[Symbol]
attr_reader	symbol, ...		Array[Symbol]	Array[Symbol]
attr_writer	symbol, ...		Array[Symbol]	Array[Symbol]
define_method	symbol, method			Symbol	Symbol
include	module, ...			self
module_function	method_name, method_name, ...		NilClass	Symbol
prepend	module, ...			self
private	method_name, method_name, ...		NilClass	Symbol
private_class_method	symbol, ...		self	self
private_constant	symbol, ...		self	self
protected	method_name, method_name, ...		NilClass	Symbol
public	method_name, method_name, ...		NilClass	Symbol
refine	mod	 			Refinement
using	module			self` },
"JSON": { library: `json` },
"JSON.": { parent: `Module`, library: `json`, lacks: `const_missing`, constants: `Coder	JSON::Coder.
Ext	JSON::Ext.
Fragment	JSON::Fragment.
GeneratorError	JSON::GeneratorError.
Infinity	Float
JSONError	JSON::JSONError.
JSON_LOADED	TrueClass
MinusInfinity	Float
NaN	Float
NestingError	JSON::NestingError.
Parser	JSON::Ext::Parser.
ParserError	JSON::ParserError.
ParserOptions	JSON::ParserOptions.
State	JSON::Ext::Generator::State.
VERSION	String`, methods: `[]	object, [opts]			?
create_id			?
deprecation_warning	message, [uplevel]
dump	obj, io = nil, limit = nil			String
dump_default_options			?
fast_generate	obj, opts			String
fast_unparse	*values
generate	obj, opts = nil			String
generator			?
load	source, proc = nil, options = {}			?
load_default_options			?
load_file	path, opts = {}			?
load_file!	path, opts = {}			?
parse	source, opts			?
parse!	source, opts			?
parser			?
pretty_generate	obj, opts = nil			?
pretty_unparse	*values
restore	*values
state			?
unparse	*values
unsafe_load	source, [proc], [options]
unsafe_load_default_options` },
"Date": { parent: `Object`, library: `date`, methods: `ajd			Rational
amjd			Rational
asctime			String
between?	min, max			Boolean
clamp	min, max			?
ctime			String
cwday			Integer
cweek			Integer
cwyear			Integer
day			Integer
day_fraction
deconstruct_keys	array_of_names_or_nil			Hash[Symbol,Integer]
downto	min	date		Enumerator[Date,Date]	Date	Date
england			Date
friday?			Boolean
gregorian			Date
gregorian?			Boolean
httpdate			String
infinite?
iso8601			String
italy			Date
jd			Integer
jisx0301			String
julian			Date
julian?			Boolean
ld			Integer
leap?			Boolean
marshal_dump
marshal_load	value
mday			Integer
mjd			Integer
mon			Integer
monday?			Boolean
month			Integer
new_start	start = Date::ITALY		Date	Date
next			Date
next_day	n = 1		Date	Date
next_month	n = 1		Date	Date
next_year	n = 1		Date	Date
prev_day	n = 1		Date	Date
prev_month	n = 1		Date	Date
prev_year	n = 1		Date	Date
rfc2822			String
rfc3339			String
rfc822			String
saturday?			Boolean
start			Float
step	limit, step = 1	date		Enumerator[Date,Date]	Date	Date
strftime	format = '%F'		String	String
succ			Date
sunday?			Boolean
thursday?			Boolean
to_date			Date
to_datetime			DateTime
to_json	*args		String	String
to_time			Time
tuesday?			Boolean
upto	max	date		Enumerator[Date,Date]	Date	Date
wday			Integer
wednesday?			Boolean
xmlschema			String
yday			Integer
year			Integer` },
"Date.": { parent: `Object.`, library: `date`, constants: `ABBR_DAYNAMES	Array
ABBR_MONTHNAMES	Array
DAYNAMES	Array
ENGLAND	Integer
Error	Date::Error.
GREGORIAN	Float
ITALY	Integer
Infinity	Date::Infinity.
JULIAN	Float
MONTHNAMES	Array
VERSION	String`, methods: `civil	*args		Date	Date
commercial	cwyear = -4712, cweek = 1, cwday = 1, start = Date::ITALY		Date	Date
gregorian_leap?	year			Boolean
httpdate	string = 'Mon, 01 Jan -4712 00:00:00 GMT', start = Date::ITALY, limit: 128			Date
iso8601	string = '-4712-01-01', start = Date::ITALY, limit: 128			Date
jd	jd = 0, start = Date::ITALY			Date
jisx0301	string = '-4712-01-01', start = Date::ITALY, limit: 128			Date
julian_leap?	year			Boolean
leap?	year			Boolean
new	year = -4712, month = 1, mday = 1, start = Date::ITALY		Date	Date
ordinal	year = -4712, yday = 1, start = Date::ITALY		Date	Date
parse	string = '-4712-01-01', comp = true, start = Date::ITALY, limit: 128		Date	Date
rfc2822	string = 'Mon, 1 Jan -4712 00:00:00 +0000', start = Date::ITALY, limit: 128			Date
rfc3339	string = '-4712-01-01T00:00:00+00:00', start = Date::ITALY, limit: 128			Date
rfc822	string = 'Mon, 1 Jan -4712 00:00:00 +0000', start = Date::ITALY, limit: 128			Date
strptime	string = '-4712-01-01', format = '%F', start = Date::ITALY			Date
today	start = Date::ITALY		Date	Date
valid_civil?	year, month, mday, start = Date::ITALY			Boolean
valid_commercial?	cwyear, cweek, cwday, start = Date::ITALY			Boolean
valid_date?	year, month, mday, start = Date::ITALY			Boolean
valid_jd?	jd, start = Date::ITALY			Boolean
valid_ordinal?	year, yday, start = Date::ITALY			Boolean
xmlschema	string = '-4712-01-01', start = Date::ITALY, limit: 128			Date` },
"DateTime": { parent: `Date`, library: `date`, methods: `deconstruct_keys	array_of_names_or_nil			Hash[Symbol,?]
hour			Integer
iso8601	[n = 0]		String	String
jisx0301	[n = 0]		String	String
min			Integer
minute			Integer
new_offset	[offset = 0]		DateTime	DateTime
offset			Rational
rfc3339	[n = 0]		String	String
sec			Integer
sec_fraction			Rational
second			Integer
second_fraction			Rational
strftime	format = '%FT%T%:z'		String	String
xmlschema	[n = 0]		String	String
zone			String` },
"DateTime.": { parent: `Date.`, library: `date`, lacks: `today`, methods: `civil	*args		DateTime	DateTime
commercial	[cwyear = -4712], [cweek = 1], [cwday = 1], [hour = 0], [minute = 0], [second = 0], [offset = 0], [start = Date::ITALY]		DateTime	DateTime
httpdate	string = 'Mon, 01 Jan -4712 00:00:00 GMT', [start = Date::ITALY]			DateTime
iso8601	string = '-4712-01-01T00:00:00+00:00', [start = Date::ITALY], limit: 128			DateTime
jd	[jd = 0], [hour = 0], [minute = 0], [second = 0], [offset = 0], [start = Date::ITALY]		DateTime	DateTime
jisx0301	string = '-4712-01-01T00:00:00+00:00', [start = Date::ITALY], limit: 128			DateTime
new	*args		DateTime	DateTime
now	[start = Date::ITALY]		DateTime	DateTime
ordinal	[year = -4712], [yday = 1], [hour = 0], [minute = 0], [second = 0], [offset = 0], [start = Date::ITALY]		DateTime	DateTime
parse	string = '-4712-01-01T00:00:00+00:00', [comp = true], [start = Date::ITALY], limit: 128			DateTime
rfc2822	string = 'Mon, 1 Jan -4712 00:00:00 +0000', [start = Date::ITALY], limit: 128			DateTime
rfc3339	string = '-4712-01-01T00:00:00+00:00', [start = Date::ITALY], limit: 128			DateTime
rfc822	string = 'Mon, 1 Jan -4712 00:00:00 +0000', [start = Date::ITALY], limit: 128			DateTime
strptime	[string = '-4712-01-01T00:00:00+00:00'], [format = '%FT%T%z'], [start = Date::ITALY]			DateTime
xmlschema	string = '-4712-01-01T00:00:00+00:00', [start = Date::ITALY], limit: 128			DateTime` },
"CSV": { parent: `Object`, library: `csv`, methods: `add_row	*objects
all?	[pattern]		Boolean		Boolean	?
any?	[pattern]		Boolean		Boolean	?
binmode	*values
binmode?
chain	*enums		Enumerator[?]	Enumerator[?]
chunk		array	Enumerator[?,Enumerator[Tuple[?,Array[?]]]]		Enumerator[Tuple[$block,Array[?]]]	?
chunk_while		elt_before, elt_after			Enumerator[Array[?]]	? ?
close	*values
close_read	*values
close_write	*values
closed?	*values
col_sep
collect		element	Enumerator[?,Array[?]]		Array[$block]	?
collect_concat		element	Enumerator[?,Array[?]]		Array[$block]	?
compact			Array[?]
convert	[name]
converters
count	[object]		Integer	Integer	Integer	?
cycle	n = nil	element	Enumerator[?,NilClass]	Enumerator[?,NilClass]	NilClass	?
detect	if_none_proc = nil	element	Enumerator[?,?]	Enumerator[?,?]	?	?
drop	n			Array[?]
drop_while		element	Enumerator[?,Array[?]]		Array[?]	?
each		row	Enumerator[?,Integer]		Integer	?
each_cons	n	element		Enumerator[Array[?],self]	self	Array[?]
each_entry	*args	element	Enumerator[?,self]		self	?
each_slice	n	element		Enumerator[Array[?],self]	self	Array[?]
each_with_index	*args	element, i	Enumerator[Tuple[?,Integer],self]		self	? Integer
each_with_object	object	element, other		Enumerator[Tuple[?,$argument],$argument]	$argument	? $argument
encoding
entries	*args		Array[?]
enum_for	*values	 	Enumerator[?,self]	Enumerator[?,?]	Enumerator[?,?]
eof
eof?
external_encoding	*values
field_size_limit
fileno	*values
filter		element	Enumerator[?,Array[?]]		Array[?]	?
filter_map		element	Enumerator[?,Array[?]]		Array[$block]	?
find	if_none_proc = nil	element	Enumerator[?,?]	Enumerator[?,?]	?	?
find_all		element	Enumerator[?,Array[?]]		Array[?]	?
find_index	[object]		Enumerator[?,Integer]	Integer	Integer	?
first	[n]		?	Array[?]
flat_map		element	Enumerator[?,Array[?]]		Array[$block]	?
flush	*values
force_quotes?
fsync	*values
gets	sep, limit, [getline_args]		String	String
grep	pattern			Array[?]	Array[$block]	?
grep_v	pattern			Array[?]	Array[$block]	?
group_by		element	Enumerator[?,Array[?]]		Hash[$block,Array[?]]	?
header_convert	[name]
header_converters
header_row?
headers			?
include?	object			Boolean
inject	initial_value, symbol			?	$block	$block ?
internal_encoding	*values
isatty	*values
lazy			Enumerator::Lazy[?]
liberal_parsing?
line
lineno
map		element	Enumerator[?,Array[?]]		Array[$block]	?
max	[n]		?	Array[?]	?	? ?
max_by	[n]	element	Enumerator[?,?]	Enumerator[?,Array[?]]	?	?
max_field_size
member?	object			Boolean
min	[n]		?	Array[?]	?	? ?
min_by	[n]	element	Enumerator[?,?]	Enumerator[?,Array[?]]	?	?
minmax			Tuple[?,?]		Tuple[?,?]	? ?
minmax_by			Tuple[?,?]		Tuple[?,?]	?
none?	[pattern]		Boolean		Boolean	?
one?	[pattern]		Boolean		Boolean	?
partition		element	Enumerator[?,Tuple[Array[?],Array[?]]]		Tuple[Array[?],Array[?]]	?
path
pos	*values
puts	*objects		NilClass	NilClass
quote_char
read			Array[Array[String]]
readline			Array[String]
readlines	sep, limit, chomp: false		Array[String]	Array[String]
reduce	initial_value, symbol			?	$block	$block ?
reject		element	Enumerator[?,Array[?]]		Array[?]	?
reopen	*values
return_headers?
reverse_each	*args	element	Enumerator[?]		?	?
rewind
row_sep
seek	*values
select		element	Enumerator[?,Array[?]]		Array[?]	?
shift	sep, limit, [getline_args]
skip_blanks?
skip_lines
slice_after	[pattern]	elt		Enumerator[Array[?]]	Enumerator[Array[?]]	?
slice_before	[pattern]	elt		Enumerator[Array[?]]	Enumerator[Array[?]]	?
slice_when		elt_before, elt_after			Enumerator[Array[?]]	? ?
sort			Array[?]		Array[?]	? ?
sort_by		element	Enumerator[?,Array[?]]		Array[?]	?
stat	*args
string	*values
sum	initial_value = 0		Integer	$argument	?	?
sync	*values
take	n			Array[?]
take_while		element	Enumerator[?,Array[?]]		Array[?]	?
tally	hash = {}		Hash[?,Integer]	Hash[?,Integer]
tell	*values
to_a	*args		Array[?]
to_enum	*values	 	Enumerator[?,self]	Enumerator[?,?]	Enumerator[?,?]
to_h	*args		Hash[?,?]		Hash[$block,$block]	?
to_i
to_io
to_set	*args		Set[?]		Set[$block]	?
truncate	*values
tty?	*values
unconverted_fields?
uniq			Array[?]		Array[?]	?
write_headers?
zip	*other_enums			Array[Tuple[?,?]]	NilClass	Tuple[?,?]` },
"CSV.": { parent: `Object.`, library: `csv`, constants: `ConverterEncoding	Encoding
Converters	Hash
DEFAULT_OPTIONS	Hash
DateMatcher	Regexp
DateTimeMatcher	Regexp
FieldInfo	CSV::FieldInfo.
FieldsConverter	CSV::FieldsConverter.
HeaderConverters	Hash
InputRecordSeparator	CSV::InputRecordSeparator.
InvalidEncodingError	CSV::InvalidEncodingError.
MalformedCSVError	CSV::MalformedCSVError.
Parser	CSV::Parser.
Row	CSV::Row.
TSV	CSV::TSV.
Table	CSV::Table.
VERSION	String
Writer	CSV::Writer.`, methods: `def_delegator	accessor, method, ali = method			?
def_delegators	accessor, *methods			?
def_instance_delegator	accessor, method, ali = method			?
def_instance_delegators	accessor, *methods			?
delegate				?
filter	[input], [output]
foreach	path_or_io, mode = 'r'	row		Enumerator[CSV::Row,?]	?	CSV::Row
generate	[csv_string]	csv			String	CSV
generate_line	row
generate_lines	rows
instance	[data]
instance_delegate				?
new	string		CSV	CSV
open	path, mode = 'r', perm = 0666			IO	$block	IO
parse	string, headers: ...			Array[Array[String]]	Array[Array[String]]	Array[String]
parse_line	string, headers: true			Array[String]
read	source, headers: true			CSV::Table[CSV::Row]
readlines	sep, limit, chomp: false		Array[String]	Array[String]
table	path` },
"YAML": { library: `yaml` },
"YAML.": { parent: `Module`, library: `yaml`, constants: `AliasesNotEnabled	Psych::AliasesNotEnabled.
AnchorNotDefined	Psych::AnchorNotDefined.
BadAlias	Psych::BadAlias.
ClassLoader	Psych::ClassLoader.
Coder	Psych::Coder.
DisallowedClass	Psych::DisallowedClass.
Emitter	Psych::Emitter.
Exception	Psych::Exception.
Handler	Psych::Handler.
Handlers	Psych::Handlers.
JSON	Psych::JSON.
LIBYAML_VERSION	String
LOADER_VERSION	String
Nodes	Psych::Nodes.
Omap	Psych::Omap.
Parser	Psych::Parser.
ScalarScanner	Psych::ScalarScanner.
Set	Psych::Set.
Stream	Psych::Stream.
Streaming	Psych::Streaming.
SyntaxError	Psych::SyntaxError.
TreeBuilder	Psych::TreeBuilder.
VERSION	String
Visitors	Psych::Visitors.`, methods: `add_builtin_type	type_tag
add_domain_type	domain, type_tag
add_tag	tag, klass
config
domain_types
dump	o, [io], [options]
dump_stream	*objects
dump_tags
libyaml_version
load	yaml
load_file	filename
load_stream	yaml
load_tags
parse	yaml
parse_file	filename
parse_stream	yaml
parser
remove_type	type_tag
safe_dump	o, [io], [options]
safe_load	yaml
safe_load_file	filename
safe_load_stream	yaml
unsafe_load	yaml
unsafe_load_file	filename` },
"Prime": { parent: `Object`, library: `prime`, methods: `all?	*values
any?	*values
chain	*values
chunk
chunk_while
collect
collect_concat
compact
count	*values
cycle	*values
detect	*values
drop	value
drop_while
each	[ubound], [generator]
each_cons	value
each_entry	*values
each_slice	value
each_with_index	*values
each_with_object	value
entries	*values
filter
filter_map
find	*values
find_all
find_index	*values
first	*values
flat_map
grep	value
grep_v	value
group_by
include?	obj
inject	*values
int_from_prime_division	pd
lazy
map
max	*values
max_by	*values
member?	value
min	*values
min_by	*values
minmax
minmax_by
none?	*values
one?	*values
partition
prime?	value, [generator]
prime_division	value, [generator]
reduce	*values
reject
reverse_each	*values
select
slice_after	*values
slice_before	*values
slice_when
sort
sort_by
sum	*values
take	value
take_while
tally	*values
to_a	*values
to_h	*values
to_set	*args
uniq
zip	*values` },
"Prime.": { parent: `Object.`, library: `prime`, lacks: `allocate new`, constants: `EratosthenesGenerator	Prime::EratosthenesGenerator.
EratosthenesSieve	Prime::EratosthenesSieve.
Generator23	Prime::Generator23.
PseudoPrimeGenerator	Prime::PseudoPrimeGenerator.
TrialDivision	Prime::TrialDivision.
TrialDivisionGenerator	Prime::TrialDivisionGenerator.
VERSION	String`, methods: `all?	*values
any?	*values
chain	*values
chunk
chunk_while
collect
collect_concat
compact
count	*values
cycle	*values
detect	*values
drop	value
drop_while
each	*values
each_cons	value
each_entry	*values
each_slice	value
each_with_index	*values
each_with_object	value
entries	*values
filter
filter_map
find	*values
find_all
find_index	*values
first	*values
flat_map
grep	value
grep_v	value
group_by
inject	*values
instance
int_from_prime_division	*values
lazy
map
max	*values
max_by	*values
member?	value
method_added	method
min	*values
min_by	*values
minmax
minmax_by
none?	*values
one?	*values
partition
prime?	*values
prime_division	*values
reduce	*values
reject
reverse_each	*values
select
slice_after	*values
slice_before	*values
slice_when
sort
sort_by
sum	*values
take	value
take_while
tally	*values
to_a	*values
to_h	*values
to_set	*args
uniq
zip	*values` },
"SecureRandom": { library: `securerandom` },
"SecureRandom.": { parent: `Module`, library: `securerandom`, constants: `VERSION	String`, methods: `alphanumeric	n = nil, chars: ALPHANUMERIC		String	String
base64	[n]		String	String
bytes	n
gen_random	n
hex	[n]		String	String
rand	*values		Float	Float
random_bytes	[n]		String	String
random_number	*values		Float	Integer
urlsafe_base64	[n], [padding]		String	String
uuid			String
uuid_v4
uuid_v7` },
"OpenStruct": { parent: `Object`, library: `ostruct`, methods: `[]	name
class!
clone!
define_singleton_method!	*values
delete_field	name
delete_field!	name
dig	name, *names
dig!	name, *names
display!	*values
dup!
each_pair
each_pair!
encode_with	coder
encode_with!	coder
enum_for!	*values
extend!	*values
freeze!
hash!
init_with	coder
init_with!	coder
inspect!
instance_eval!	string, [filename], [lineno]
instance_exec!	arg...
instance_variable_get!	value
instance_variable_set!	value, value
instance_variables!
itself!
marshal_dump
marshal_dump!
method!	value
methods!	*values
object_id!
private_methods!	*values
protected_methods!	*values
public_method!	value
public_methods!	*values
public_send!	*values
remove_instance_variable!	value
send!	*values
singleton_class!
singleton_method!	value
singleton_methods!	*values
table
tap!
then!
to_enum!	*values
to_h
to_h!
to_json	*args		String	String
to_json!	*values
to_s!
to_yaml!	options = {}
yield_self!` },
"OpenStruct.": { parent: `Object.`, library: `ostruct`, constants: `InspectKey	Symbol
VERSION	String`, methods: `new			OpenStruct` },
"Matrix": { parent: `Object`, library: `matrix`, methods: `[]	i, j
abs
adjoint
adjugate
all?	*values
antisymmetric?
any?	*values
chain	*values
chunk
chunk_while
coerce	other
cofactor	row, column
cofactor_expansion
collect	[which]
collect!	[which]
collect_concat
column	j
column_count
column_size
column_vectors
combine	*matrices
compact
component	i, j
conj
conjugate
count	*values
cycle	*values
det
det_e
detect	*values
determinant
determinant_e
diagonal?
drop	value
drop_while
each	[which]
each_cons	value
each_entry	*values
each_slice	value
each_with_index	[which]
each_with_object	value
eigen
eigensystem
element	i, j
elements_to_f
elements_to_i
elements_to_r
empty?
entries	*values
entrywise_product	m
filter
filter_map
find	*values
find_all
find_index	*args
first	*values
first_minor	row, column
flat_map
grep	value
grep_v	value
group_by
hadamard_product	m
hermitian?
hstack	*matrices
imag
imaginary
include?	value
index	*args
inject	*values
inv
inverse
laplace_expansion
lazy
lower_triangular?
lup
lup_decomposition
map	[which]
map!	[which]
max	*values
max_by	*values
member?	value
min	*values
min_by	*values
minmax
minmax_by
minor	*param
none?	*values
normal?
one?	*values
orthogonal?
partition
permutation?
rank
rank_e
real
real?
rect
rectangular
reduce	*values
regular?
reject
reverse_each	*values
rotate_entries	[rotation]
round	[ndigits]
row	i
row_count
row_size
row_vectors
select
singular?
skew_symmetric?
slice_after	*values
slice_before	*values
slice_when
sort
sort_by
square?
sum	*values
symmetric?
t
take	value
take_while
tally	*values
to_a
to_h	*values
to_matrix
to_set	*args
tr
trace
transpose
uniq
unitary?
upper_triangular?
vstack	*matrices
zero?
zip	*values` },
"Matrix.": { parent: `Object.`, library: `matrix`, lacks: `new`, constants: `CoercionHelper	Matrix::CoercionHelper.
ConversionHelper	Matrix::ConversionHelper.
SELECTORS	Hash
Scalar	Matrix::Scalar.
VERSION	String`, methods: `I	n
[]	*rows
build	row_count, [column_count]
column_vector	column
columns	columns
combine	*matrices
diagonal	*values
empty	[row_count], [column_count]
hstack	x, *matrices
identity	n
row_vector	row
rows	rows, [copy]
scalar	n, value
unit	n
vstack	x, *matrices
zero	row_count, [column_count]` },
"Vector": { parent: `Object`, library: `matrix`, methods: `[]	i
all?	*values
angle_with	v
any?	*values
chain	*values
chunk
chunk_while
coerce	other
collect
collect!
collect2	v
collect_concat
compact
component	i
count	*values
covector
cross	*vs
cross_product	*vs
cycle	*values
detect	*values
dot	v
drop	value
drop_while
each
each2	v
each_cons	value
each_entry	*values
each_slice	value
each_with_index	*values
each_with_object	value
element	i
elements_to_f
elements_to_i
elements_to_r
entries	*values
filter
filter_map
find	*values
find_all
find_index	*values
first	*values
flat_map
grep	value
grep_v	value
group_by
include?	value
independent?	*vs
inject	*values
inner_product	v
lazy
magnitude
map
map!
map2	v
max	*values
max_by	*values
member?	value
min	*values
min_by	*values
minmax
minmax_by
none?	*values
norm
normalize
one?	*values
partition
r
reduce	*values
reject
reverse_each	*values
round	[ndigits]
select
size
slice_after	*values
slice_before	*values
slice_when
sort
sort_by
sum	*values
take	value
take_while
tally	*values
to_a
to_h	*values
to_matrix
to_set	*args
uniq
zero?
zip	*values` },
"Vector.": { parent: `Object.`, library: `matrix`, lacks: `new`, constants: `ZeroVectorError	Vector::ZeroVectorError.`, methods: `[]	*array
basis	size:, index:
elements	array, [copy]
independent?	*vs
zero	size` },
"Benchmark": { library: `benchmark` },
"Benchmark.": { parent: `Module`, library: `benchmark`, constants: `BENCHMARK_VERSION	String
CAPTION	String
FORMAT	String
Job	Benchmark::Job.
Report	Benchmark::Report.
Tms	Benchmark::Tms.
VERSION	String`, methods: `benchmark	caption = "", label_width = nil, format = nil, *labels	report			Array[Benchmark::Tms]	Benchmark::Report
bm	label_width = 0, *labels	report			Array[Benchmark::Tms]	Benchmark::Report
bmbm	width = 0	job			Array[Benchmark::Tms]	Benchmark::Job
measure	label = ""	 			Benchmark::Tms
ms
realtime		 			Float` },
"StringIO": { parent: `Object`, library: `stringio`, methods: `all?	*values
any?	*values
binmode			self
chain	*values
chunk
chunk_while
close			NilClass
close_read			NilClass
close_write			NilClass
closed?			Boolean
closed_read?			Boolean
closed_write?			Boolean
collect
collect_concat
compact
count	*values
cycle	*values
detect	*values
drop	value
drop_while
each	sep, limit, chomp: false	line	Enumerator[String,self]	Enumerator[String,self]	self	String
each_byte		byte	Enumerator[Integer,self]		self	Integer
each_char		char	Enumerator[String,self]		self	String
each_codepoint		codepoint	Enumerator[Integer,self]		self	Integer
each_cons	value
each_entry	*values
each_line	sep, limit, chomp: false	line	Enumerator[String,self]	Enumerator[String,self]	self	String
each_slice	value
each_with_index	*values
each_with_object	value
entries	*values
eof			Boolean
eof?			Boolean
external_encoding			Encoding
fileno			NilClass
filter	read_ios, write_ios = [], error_ios = [], timeout = nil
filter_map
find	*values
find_all	read_ios, write_ios = [], error_ios = [], timeout = nil
find_index	*values
first	*values
flat_map
flush			self
fsync			Integer
getbyte			Integer
getc			String
gets	sep, limit, chomp: false		String	String
grep	value
grep_v	value
group_by
include?	value
inject	*values
internal_encoding			Encoding
isatty			Boolean
lazy
length
lineno			Integer
map
max	*values
max_by	*values
member?	value
min	*values
min_by	*values
minmax
minmax_by
none?	*values
one?	*values
partition
pos			Integer
pread	*values
print	*values		NilClass	NilClass
printf	*values			NilClass
putc	obj			?
puts	*values		NilClass	NilClass
read	[length], [outbuf]		String	String
read_nonblock	*values			String
readbyte			Integer
readchar			String
readline	*values		String	String
readlines	sep, limit, chomp: false		Array[String]	Array[String]
readpartial	*values			String
reduce	*values
reject
reopen	other, mode = 'r+'			self
reverse_each	*values
rewind			Integer
seek	offset, whence = SEEK_SET			Integer
select	read_ios, write_ios = [], error_ios = [], timeout = nil			Array[String]
set_encoding	ext_enc, [int_enc], [opt]		self	self
set_encoding_by_bom
size			Integer
slice_after	*values
slice_before	*values
slice_when
sort
sort_by
string			String
sum	*values
sync			Boolean
sysread	*values			String
syswrite	value			Integer
take	value
take_while
tally	*values
tell			Integer
to_a	*values
to_h	*values
to_set	*args
truncate	integer			Integer
tty?			Boolean
ungetbyte	byte			NilClass
ungetc	character			NilClass
uniq
write	string, ...		Integer	Integer
write_nonblock	*values
zip	*values` },
"StringIO.": { parent: `Object.`, library: `stringio`, constants: `MAX_LENGTH	Integer
VERSION	String`, methods: `new	string = '', mode = 'r+'		StringIO	StringIO
open	string = '', mode = 'r+'	strio			$block	StringIO` },
"StringScanner": { parent: `Object`, library: `strscan`, methods: `[]	value			String
beginning_of_line?			Boolean
bol?			Boolean
captures			Array[String]
charpos			Integer
check	pattern			String
check_until	pattern			String
concat	value			self
eos?			Boolean
exist?	pattern			Integer
fixed_anchor?			Boolean
get_byte			String
getch			String
match?	pattern			Integer
matched			String
matched?			Boolean
matched_size			Integer
named_captures
peek	length			String
peek_byte
pointer			Integer
pos			Integer
post_match			String
pre_match			String
reset			?
rest			String
rest?			Boolean
rest_size			Integer
scan	p1			String
scan_byte
scan_full	pattern, advance_pointer_p, return_string_p			?
scan_integer
scan_until	p1			String
search_full	pattern, advance_pointer_p, return_string_p			?
size			Integer
skip	p1			Integer
skip_until	p1			Integer
string			String
terminate			?
unscan			?
values_at	*specifiers		Array[String]	Array[String]` },
"StringScanner.": { parent: `Object.`, library: `strscan`, constants: `Error	StringScanner::Error.
Id	String
Version	String`, methods: `must_C_version			self
new	string, fixed_anchor: false			StringScanner` },
"FileUtils": { library: `fileutils` },
"FileUtils.": { parent: `Module`, library: `fileutils`, constants: `DryRun	FileUtils::DryRun.
Entry_	FileUtils::Entry_.
LOW_METHODS	Array
LowMethods	FileUtils::LowMethods.
METHODS	Array
NoWrite	FileUtils::NoWrite.
OPT_TABLE	Hash
StreamUtils_	FileUtils::StreamUtils_.
VERSION	String
Verbose	FileUtils::Verbose.`, methods: `cd	dir, verbose: nil			?	$block	String
chdir	dir, verbose: nil			?	$block	String
chmod	mode, list, noop: nil, verbose: nil			?
chmod_R	mode, list, noop: nil, verbose: nil, force: nil			?
chown	user, group, list, noop: nil, verbose: nil			?
chown_R	user, group, list, noop: nil, verbose: nil, force: nil			?
cmp	a, b			Boolean
collect_method	opt			Array[String]
commands			Array[String]
compare_file	a, b			Boolean
compare_stream	a, b			Boolean
copy	src, dest, preserve: nil, noop: nil, verbose: nil			?
copy_entry	src, dest, preserve = false, dereference_root = false, remove_destination = false			?
copy_file	src, dest, preserve = false, dereference = true			?
copy_stream	src, dest			?
cp	src, dest, preserve: nil, noop: nil, verbose: nil			?
cp_lr	src, dest, noop: nil, verbose: nil, dereference_root: true, remove_destination: false			?
cp_r	src, dest, preserve: nil, noop: nil, verbose: nil, dereference_root: true, remove_destination: nil			?
getwd			String
have_option?	mid, opt			Boolean
identical?	a, b			Boolean
install	src, dest, mode: nil, owner: nil, group: nil, preserve: nil, noop: nil, verbose: nil			?
link	src, dest, force: nil, noop: nil, verbose: nil			?
link_entry	src, dest, dereference_root = false, remove_destination = false			?
ln	src, dest, force: nil, noop: nil, verbose: nil			?
ln_s	src, dest, force: nil, relative: false, target_directory: true, noop: nil, verbose: nil			?
ln_sf	src, dest, noop: nil, verbose: nil			?
ln_sr	src, dest, target_directory: true, force: nil, noop: nil, verbose: nil			?
makedirs	list, mode: nil, noop: nil, verbose: nil			?
mkdir	list, mode: nil, noop: nil, verbose: nil			?
mkdir_p	list, mode: nil, noop: nil, verbose: nil			?
mkpath	list, mode: nil, noop: nil, verbose: nil			?
move	src, dest, force: nil, noop: nil, verbose: nil, secure: nil			?
mv	src, dest, force: nil, noop: nil, verbose: nil, secure: nil			?
options			Array[String]
options_of	mid			Array[String]
private_module_function	name
pwd			String
remove	list, force: nil, noop: nil, verbose: nil			?
remove_dir	path, force = false			?
remove_entry	path, force = false			?
remove_entry_secure	path, force = false			?
remove_file	path, force = false			?
rm	list, force: nil, noop: nil, verbose: nil			?
rm_f	list, noop: nil, verbose: nil			?
rm_r	list, force: nil, noop: nil, verbose: nil, secure: nil			?
rm_rf	list, noop: nil, verbose: nil, secure: nil			?
rmdir	list, parents: nil, noop: nil, verbose: nil			?
rmtree	list, noop: nil, verbose: nil, secure: nil			?
safe_unlink	list, noop: nil, verbose: nil			?
symlink	src, dest, force: nil, relative: false, target_directory: true, noop: nil, verbose: nil			?
touch	list, noop: nil, verbose: nil, mtime: nil, nocreate: nil			?
uptodate?	new, old_list			Boolean` },
"Forwardable": { library: `forwardable`, methods: `def_delegator	accessor, method, ali = method			?
def_delegators	accessor, *methods			?
def_instance_delegator	accessor, method, ali = method			?
def_instance_delegators	accessor, *methods			?
delegate				?
instance_delegate				?` },
"Forwardable.": { parent: `Module`, library: `forwardable`, constants: `FORWARDABLE_VERSION	String
VERSION	String`, methods: `debug` },
"Singleton": { library: `singleton`, methods: `clone
dup` },
"Singleton.": { parent: `Module`, library: `singleton`, constants: `SingletonClassMethods	Singleton::SingletonClassMethods.
SingletonClassProperties	Singleton::SingletonClassProperties.
SingletonInstanceMethods	Singleton::SingletonInstanceMethods.
VERSION	String`, methods: `module_with_class_methods` },
"Base64": { library: `base64` },
"Base64.": { parent: `Module`, library: `base64`, constants: `VERSION	String`, methods: `decode64	str			String
encode64	bin			String
strict_decode64	str			String
strict_encode64	bin			String
urlsafe_decode64	str			String
urlsafe_encode64	bin, padding: true			String` },
"ERB": { parent: `Object`, library: `erb`, methods: `def_class	super_class = Object, method_name = 'result'		Class	Class
def_method	module, method_signature, filename = '(ERB)'			?
def_module	method_name = 'erb'		Module	Module
encoding			Encoding
filename			String
lineno			Integer
make_compiler	trim_mode
result	binding = new_toplevel		String	String
result_with_hash	hash			String
run	binding = new_toplevel		?	?
set_eoutvar	compiler, [eoutvar]
src			String` },
"ERB.": { parent: `Object.`, library: `erb`, constants: `Compiler	ERB::Compiler.
DefMethod	ERB::DefMethod.
Escape	ERB::Escape.
Util	ERB::Util.
VERSION	String`, methods: `new	template, trim_mode: nil, eoutvar: '_erbout'			ERB
version			String` },
"Logger": { parent: `Object`, library: `logger`, methods: `add	severity, message = nil, progname = nil			Boolean	Boolean
close			?
datetime_format			String
debug	progname = nil		Boolean	Boolean	Boolean
debug!			Integer
debug?			Boolean
error	progname = nil		Boolean	Boolean	Boolean
error!			Integer
error?			Boolean
fatal	progname = nil		Boolean	Boolean	Boolean
fatal!			Integer
fatal?			Boolean
formatter			?
info	progname = nil		Boolean	Boolean	Boolean
info!			Integer
info?			Boolean
level			Integer
log	severity, message = nil, progname = nil			Boolean	Boolean
progname			?
reopen	logdev = nil		self	self
sev_threshold			Integer
unknown	progname = nil		Boolean	Boolean	Boolean
warn	progname = nil		Boolean	Boolean	Boolean
warn!			Integer
warn?			Boolean
with_level	severity` },
"Logger.": { parent: `Object.`, library: `logger`, constants: `Error	Logger::Error.
Formatter	Logger::Formatter.
LogDevice	Logger::LogDevice.
Period	Logger::Period.
ProgName	String
SEV_LABEL	Array
Severity	Logger::Severity.
ShiftingError	Logger::ShiftingError.
VERSION	String`, methods: `new	logdev, shift_age = 0, shift_size = 1048576			Logger` },
};

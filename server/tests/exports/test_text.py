import pytest

from panebook.exports.pdf.font_stacks import find_font_name
from panebook.exports.pdf.text import Text
from panebook.exports.pdf.theme import TextStyle

# A Chinese character is 10 points wide and a digit 6.
STYLE = TextStyle(size=10, line_height=10)
LINE_WIDTH = 40


def wrap_lines(text):
    text.wrap(LINE_WIDTH, 1000)
    return text.lines


@pytest.mark.parametrize(
    ("content", "expected_lines"),
    [
        pytest.param("2440 1830", ["2440 ", "1830"], id="between words"),
        pytest.param("超白钢化玻璃", ["超白钢化", "玻璃"], id="between Chinese characters"),
        pytest.param("超白玻2440", ["超白玻", "2440"], id="not inside a number"),
        pytest.param("上午送达，谢谢", ["上午送", "达，谢谢"], id="not before punctuation"),
        pytest.param("1234567890", ["123456", "7890"], id="inside a word wider than the line"),
    ],
)
def test_line_breaks(content, expected_lines):
    assert wrap_lines(Text(content, STYLE)) == expected_lines


def test_split_keeps_every_line():
    parts = Text("1111 2222 3333", STYLE).split(LINE_WIDTH, 25)

    assert [part.text for part in parts] == ["1111 2222", "3333"]


@pytest.mark.parametrize(
    ("character", "expected_font_name"),
    [("A", "Mulish-Bold"), ("玻", "NotoSansSC-Bold"), ("䶮", "NotoSansSC-Regular")],
)
def test_bold_character_takes_the_first_font_with_its_glyph(character, expected_font_name):
    assert find_font_name(character, is_bold=True) == expected_font_name
